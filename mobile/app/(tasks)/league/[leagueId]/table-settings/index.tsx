import type { ReactNode } from 'react';
import { TableSettings } from '@/components/tableSettings/TableSettings';
import { TableSettingsScreen } from '@/components/tableSettings/TableSettingsScreen';

export default function TableSettingsRoute(): ReactNode {
  return <TableSettingsScreen title="Table settings">{(props) => <TableSettings {...props} />}</TableSettingsScreen>;
}
