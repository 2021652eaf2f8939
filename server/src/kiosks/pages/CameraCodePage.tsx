import type { ReactNode } from 'react';
import { LinkButton } from '../../office/components/Button';
import { FactList } from '../../office/components/Lists';
import { NoticeBox } from '../../office/components/Notice';
import { Card, Page } from '../../office/components/Page';

interface CameraCodePageProps {
  name: string;
  cameraCode: string;
  serverUrl: string;
}

export function CameraCodePage({ name, cameraCode, serverUrl }: CameraCodePageProps): ReactNode {
  return (
    <Page
      title={name}
      description="Open Lintel on the tablet, and type these into its setup screen."
    >
      <div className="narrow">
        <Card title="Camera code">
          <p className="camera-code">{cameraCode}</p>
          <FactList facts={{ 'Server address': serverUrl }} />
          <NoticeBox tone="warning">
            The code is shown only now. If it gets lost, revoke this kiosk and add another.
          </NoticeBox>
          <div>
            <LinkButton href="/office/kiosks" variant="primary">
              Done
            </LinkButton>
          </div>
        </Card>
      </div>
    </Page>
  );
}
