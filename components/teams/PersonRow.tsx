import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { Avatar } from '../Avatar';
import { IconButton } from '../IconButton';
import { Row } from '../layout';
import { ListRow } from '../ListRow';
import type { PressHandler } from '../Tappable';

/** Returns the handler of a person's message button, or undefined to hide the button. */
export type GetMessageHandler = (id: string) => PressHandler | undefined;

interface PersonRowProps {
  name: string;
  detail?: string;
  /** Replaces the avatar. */
  leading?: ReactNode;
  /** Shown after the message button. */
  actions?: ReactNode;
  onMessage?: PressHandler;
}

export function PersonRow({ name, detail, leading, actions, onMessage }: PersonRowProps) {
  return (
    <ListRow
      leading={leading ?? <Avatar name={name} />}
      title={name}
      detail={detail}
      trailing={
        <Row>
          {onMessage && (
            <IconButton icon={MessageCircle} label={`Message ${name}`} onPress={onMessage} />
          )}
          {actions}
        </Row>
      }
    />
  );
}
