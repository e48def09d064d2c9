import Flag from 'lucide-react-native/icons/flag';
import Reply from 'lucide-react-native/icons/reply';
import { useState } from 'react';
import {
  Avatar,
  Button,
  Card,
  IconButton,
  Row,
  Sheet,
  Stack,
  SubmitButton,
  Text,
  useForm,
} from '../..';
import { replyFields } from '../../../data/booking/reviews/calls';
import type { Review } from '../../../data/booking/reviews/records';
import { dayIn } from '../../../domain/time';
import { formatDay, localZone } from '../../../domain/timeLabels';
import { ReviewTextField } from './ReviewTextField';
import { Stars } from './Stars';

export interface ReviewActions {
  onReply?: (reply: string) => Promise<void>;
  onReport?: () => void;
}

interface ReviewCardProps extends ReviewActions {
  review: Review;
  proName: string | undefined;
}

export function ReviewCard({ review, proName, onReply, onReport }: ReviewCardProps) {
  const { authorName, stars, text, reply, createdAt } = review;
  const [isReplying, setIsReplying] = useState(false);
  const replyTitle = `Reply to ${authorName}`;
  return (
    <Card>
      <Row gap="md">
        <Avatar name={authorName} size={40} />
        <Stack grow style={{ gap: 2 }}>
          <Text variant="strong">{authorName}</Text>
          <Row wrap>
            <Stars stars={stars} />
            <Text variant="caption" color="secondary">
              {formatDay(dayIn(createdAt, localZone()), 'withYear')}
            </Text>
          </Row>
        </Stack>
        {onReport && (
          <IconButton
            icon={Flag}
            look="plain"
            label={`Report the review by ${authorName}`}
            onPress={onReport}
          />
        )}
      </Row>
      {text ? <Text>{text}</Text> : null}
      {reply ? (
        <Card fill="tint" style={{ gap: 2 }}>
          <Text variant="label">Reply from {proName ?? 'the pro'}</Text>
          <Text variant="detail">{reply}</Text>
        </Card>
      ) : null}
      {onReply && (
        <Button
          small
          look="outline"
          icon={Reply}
          label="Reply"
          name={replyTitle}
          onPress={() => setIsReplying(true)}
        />
      )}
      {onReply && isReplying && (
        <ReplySheet title={replyTitle} onReply={onReply} onClose={() => setIsReplying(false)} />
      )}
    </Card>
  );
}

interface ReplySheetProps {
  title: string;
  onReply: (reply: string) => Promise<void>;
  onClose: () => void;
}

function ReplySheet({ title, onReply, onClose }: ReplySheetProps) {
  const form = useForm(replyFields, { reply: '' }, ({ reply }) => onReply(reply).then(onClose));
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="secondary">You get one reply. It’s public and can’t be edited.</Text>
      <ReviewTextField form={form} name="reply" label="Your reply" />
      <SubmitButton form={form} label="Post reply" />
    </Sheet>
  );
}
