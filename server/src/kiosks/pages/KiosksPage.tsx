import { randomUUID } from 'node:crypto';
import { Ban, Hourglass, Plus, Tablet, Wifi, WifiOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { Badge } from '../../office/components/Badge';
import { Button } from '../../office/components/Button';
import { ConfirmButton } from '../../office/components/ConfirmButton';
import { InputField } from '../../office/components/Fields';
import { Form } from '../../office/components/Form';
import { EmptyState, Table } from '../../office/components/Lists';
import { Page } from '../../office/components/Page';
import { Time } from '../../office/components/Time';
import type { Kiosk } from '../kiosks';

const OFFLINE_TIMEOUT_MS = 3 * 60_000;

function KioskBadge({ revokedAt, lastSeenAt }: Kiosk): ReactNode {
  if (revokedAt) return <Badge label="Revoked" icon={Ban} />;
  if (!lastSeenAt) return <Badge label="Not set up" icon={Hourglass} />;
  if (Date.now() - lastSeenAt.getTime() > OFFLINE_TIMEOUT_MS) {
    return <Badge label="Offline" icon={WifiOff} tone="warning" />;
  }
  return <Badge label="Online" icon={Wifi} tone="success" />;
}

function KioskRow({ kiosk }: { kiosk: Kiosk }): ReactNode {
  return (
    <tr>
      <td className="text">
        <strong>{kiosk.name}</strong>
      </td>
      <td>
        <KioskBadge {...kiosk} />
      </td>
      <td className="secondary">
        {kiosk.lastSeenAt ? <Time value={kiosk.lastSeenAt} /> : 'Never'}
      </td>
      <td className="actions">
        {!kiosk.revokedAt && (
          <ConfirmButton
            action={`/office/kiosks/${kiosk.id}/revoke`}
            label="Revoke"
            question={`Revoke ${kiosk.name}?`}
          >
            Its camera code stops working for good. Events that it has already sent are kept.
          </ConfirmButton>
        )}
      </td>
    </tr>
  );
}

export function KiosksPage({ kiosks }: { kiosks: Kiosk[] }): ReactNode {
  return (
    <Page title="Kiosks" description="Each tablet connects with a camera code of its own.">
      <Form action="/office/kiosks" className="field-row narrow">
        <input type="hidden" name="id" value={randomUUID()} />
        <InputField
          name="name"
          label="Name of a new kiosk"
          placeholder="Main entrance"
          autoComplete="off"
        />
        <Button variant="primary" icon={Plus}>
          Add kiosk
        </Button>
      </Form>
      {kiosks.length === 0 ? (
        <EmptyState
          icon={Tablet}
          title="No kiosks yet"
          text="Add one to get the camera code for your first tablet."
        />
      ) : (
        <Table label="Kiosks" headings={['Kiosk', 'Status', 'Last heard from', 'Actions']}>
          {kiosks.map(kiosk => (
            <KioskRow key={kiosk.id} kiosk={kiosk} />
          ))}
        </Table>
      )}
    </Page>
  );
}
