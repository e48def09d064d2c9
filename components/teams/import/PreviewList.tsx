import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileSearch from 'lucide-react-native/icons/file-search';
import X from 'lucide-react-native/icons/x';
import { useMemo, type ReactNode } from 'react';
import { Banner, Button, IconButton, List, ListRow, Row, Section, Text } from '../..';
import { toLoaded } from '../../../data/loadable';
import {
  getLineId,
  skippedByUserMessage,
  type ImportPreview,
  type LineMessage,
  type PreviewRow,
} from '../../../data/teams/import/preview';
import type { RowLabels } from '../../../domain/teams/import/previewLabels';

export interface PreviewListProps<Values> {
  preview: ImportPreview<Values>;
  getRowLabels: (values: Values) => RowLabels;
  renderLeading: (values: Values) => ReactNode;
  header: ReactNode;
  onAnswer: (id: string, value: string) => void;
}

type ListItem<Values> = { id: string } & (
  | { type: 'heading' }
  | ({ type: 'problem' | 'skipped' } & LineMessage)
  | { type: 'row'; row: PreviewRow<Values> }
);

const formatLineMessage = ({ line, message }: LineMessage) => `Line ${line}: ${message}`;

function buildListItems<Values>({ rows, problems, skipped }: ImportPreview<Values>) {
  const toMessageItems = (type: 'problem' | 'skipped', messages: LineMessage[]) =>
    messages.map((message) => ({ ...message, id: String(message.line), type }));
  const toRowItems = (action: PreviewRow<Values>['action']) =>
    rows
      .filter((row) => row.action === action)
      .map((row) => ({ id: String(row.line), type: 'row' as const, row }));

  const sections: Record<string, ListItem<Values>[]> = {
    'Problems, not imported': toMessageItems('problem', problems),
    'Will be changed': toRowItems('change'),
    'Will be added': toRowItems('add'),
    'Already in Pinnie': toRowItems('unchanged'),
    Skipped: toMessageItems('skipped', skipped),
  };
  return Object.entries(sections).flatMap(([title, items]): ListItem<Values>[] =>
    items.length > 0 ? [{ id: title, type: 'heading' }, ...items] : [],
  );
}

export function PreviewList<Values>(props: PreviewListProps<Values>) {
  const { preview, getRowLabels, renderLeading, header, onAnswer } = props;
  const items = useMemo(() => buildListItems(preview), [preview]);

  function renderItem(item: ListItem<Values>) {
    switch (item.type) {
      case 'heading':
        return <Section title={item.id} />;
      case 'problem':
        return <Banner tone="attention" icon={CircleAlert} message={formatLineMessage(item)} />;
      case 'skipped':
        return (
          <Row>
            <Text variant="detail" color="secondary" style={{ flex: 1 }}>
              {formatLineMessage(item)}
            </Text>
            {item.message === skippedByUserMessage && (
              <Button
                look="link"
                small
                label="Put back"
                name={`Put back line ${item.line}`}
                onPress={() => onAnswer(getLineId(item.line), 'import')}
              />
            )}
          </Row>
        );
      case 'row': {
        const { line, values, action, changeSummary } = item.row;
        const { title, detail } = getRowLabels(values);
        const skipButton = (
          <IconButton
            icon={X}
            look="plain"
            label={`Leave out line ${line}`}
            onPress={() => onAnswer(getLineId(line), 'skip')}
          />
        );
        return (
          <ListRow
            title={title}
            detail={[...detail, `Line ${line}`]}
            leading={renderLeading(values)}
            trailing={action !== 'unchanged' && skipButton}
          >
            {action === 'change' && <Text variant="label">{changeSummary}</Text>}
          </ListRow>
        );
      }
    }
  }

  return (
    <List
      state={toLoaded(items)}
      header={header}
      renderItem={renderItem}
      empty={{ icon: FileSearch, title: 'No preview yet', message: preview.blockingError ?? '' }}
    />
  );
}
