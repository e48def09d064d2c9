import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Receipt from 'lucide-react-native/icons/receipt';
import Star from 'lucide-react-native/icons/star';
import { IconTile, ListRow, type Glyph } from '../..';
import type { ToDo } from '../../../data/calendar/toDo';

const iconsByKind: Record<ToDo['kind'], Glyph> = {
  invoice: Receipt,
  review: Star,
  signUp: ClipboardList,
};

interface ToDoRowProps {
  toDo: ToDo;
  onOpen: (path: string) => void;
}

export function ToDoRow({ toDo, onOpen }: ToDoRowProps) {
  return (
    <ListRow
      leading={<IconTile icon={iconsByKind[toDo.kind]} accent />}
      title={toDo.title}
      detail={toDo.detail}
      onPress={() => onOpen(toDo.path)}
    />
  );
}
