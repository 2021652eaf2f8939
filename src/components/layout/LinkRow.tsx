import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { ThemedIcon } from '../images/ThemedIcon';
import { ListRow } from './ListRow';

interface LinkRowProps {
  icon: LucideIcon;
  title: string;
  summary?: string;
  onPress: () => void;
}

export function LinkRow({ icon, title, summary, onPress }: LinkRowProps): ReactElement {
  return (
    <ListRow
      title={title}
      details={[summary]}
      leading={<ThemedIcon icon={icon} color="accent" />}
      trailing={<ThemedIcon icon={ChevronRight} color="secondaryText" />}
      onPress={onPress}
    />
  );
}
