import { useState, type ReactNode } from 'react';
import type { Profile } from '@homestand/domain/users/profile';
import { ListRow } from '@/components/ui/ListRow';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { useBlock } from '@/hooks/useBlock';
import { ReportForm, type ReportSubject } from './ReportForm';

interface ReportSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'subtitle'> {
  author: Profile;
  /** The author's message or story. Without it the sheet is about the user alone. */
  content?: ReportSubject;
  /** More rows, shown first. */
  children?: ReactNode;
}

/** Offers Report and Block for another user or their content, then asks for a report's reason. */
export function ReportSheet({ author, content, subtitle, isOpen, onClose, children }: ReportSheetProps): ReactNode {
  const [subject, setSubject] = useState<ReportSubject | null>(null);
  const [wasOpen, setWasOpen] = useState(isOpen);
  if (wasOpen !== isOpen) {
    setWasOpen(isOpen);
    if (isOpen) setSubject(null);
  }
  const { isBlocked, toggleBlock } = useBlock(author, onClose);
  const name = `@${author.username}`;
  const formatTitle = ({ kind }: ReportSubject): string => `Report ${kind === 'user' ? name : kind}`;
  const subjects: ReportSubject[] = [...(content ? [content] : []), { kind: 'user', id: author.id }];

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={subject ? formatTitle(subject) : name}
      subtitle={subject ? `${name} won't be told who reported.` : subtitle}
    >
      {subject ? (
        <ReportForm subject={subject} onSent={onClose} />
      ) : (
        <SeparatedRows>
          {children}
          {subjects.map((option) => (
            <ListRow
              key={option.kind}
              icon={option.kind === 'user' ? 'person-outline' : 'flag-outline'}
              title={formatTitle(option)}
              onPress={() => setSubject(option)}
            />
          ))}
          <ListRow
            icon="ban-outline"
            color={isBlocked ? 'primary' : 'red'}
            title={`${isBlocked ? 'Unblock' : 'Block'} ${name}`}
            trailing={null}
            onPress={() => void toggleBlock()}
          />
        </SeparatedRows>
      )}
    </Sheet>
  );
}
