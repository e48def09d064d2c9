import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileSearch from 'lucide-react-native/icons/file-search';
import { useMemo, type ReactNode } from 'react';
import { Banner, List, ListRow, Section, Text } from '../..';
import { toLoaded } from '../../../data/loadable';
import type { ImportPreview, LineMessage, PreviewRow } from '../../../data/teams/import/preview';
import type { RowLabels } from '../../../domain/teams/import/previewLabels';

export interface PreviewListProps<Values> {
  preview: ImportPreview<Values>;
  getRowLabels: (values: Values) => RowLabels;
  renderLeading: (values: Values) => ReactNode;
  header: ReactNode;
}

type ListItem<Values> = { id: string } & (
  | { type: 'heading' }
  | { type: 'problem' | 'skipped'; text: string }
  | { type: 'row'; row: PreviewRow<Values> }
);

function buildListItems<Values>({ rows, problems, skipped }: ImportPreview<Values>) {
  const toMessageItems = (type: 'problem' | 'skipped', messages: LineMessage[]) =>
    messages.map(({ line, message }) => ({
      id: String(line),
      type,
      text: `Line ${line}: ${message}`,
    }));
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
  const { preview, getRowLabels, renderLeading, header } = props;
  const items = useMemo(() => buildListItems(preview), [preview]);

  function renderItem(item: ListItem<Values>) {
    switch (item.type) {
      case 'heading':
        return <Section title={item.id} />;
      case 'problem':
        return <Banner tone="attention" icon={CircleAlert} message={item.text} />;
      case 'skipped':
        return (
          <Text variant="detail" color="secondary">
            {item.text}
          </Text>
        );
      case 'row': {
        const { values, action, changeSummary } = item.row;
        return (
          <ListRow {...getRowLabels(values)} leading={renderLeading(values)}>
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
