import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import Star from 'lucide-react-native/icons/star';
import {
  Avatar,
  Banner,
  Button,
  ListRow,
  Outcome,
  Screen,
  SubmitButton,
  useForm,
} from '../../../components';
import { ReviewCard } from '../../../components/booking/reviews/ReviewCard';
import { ReviewTextField } from '../../../components/booking/reviews/ReviewTextField';
import { StarsField } from '../../../components/booking/reviews/Stars';
import { bookingKindLabels, type Booking } from '../../../data/booking/records';
import { reviewFields, type ReviewFields } from '../../../data/booking/reviews/calls';
import type { Review } from '../../../data/booking/reviews/records';
import { formatByline } from '../../../domain/booking/reviews/byline';
import {
  getReviewRefusalReason,
  reviewRefusalMessages,
} from '../../../domain/booking/reviews/eligibility';
import { formatWhen } from '../../../domain/timeLabels';

interface WriteReviewScreenProps {
  booking: Booking;
  /** Null if `booking` has no review. */
  review: Review | null;
  authorName: string;
  now: Date;
  onSubmit: (review: ReviewFields) => Promise<void>;
  onDone: () => void;
}

export function WriteReviewScreen(props: WriteReviewScreenProps) {
  const { booking, review, now, onDone } = props;
  const refusalReason = getReviewRefusalReason(booking, now);
  const doneButton = <Button label="Done" onPress={onDone} />;
  if (review) {
    return (
      <Screen title="Review" footer={doneButton}>
        <Outcome
          icon={Star}
          title="Thanks for your review"
          message="Each booking gets one review, and it helps other families choose."
        />
        {!review.removed && <ReviewCard review={review} proName={booking.proName} />}
      </Screen>
    );
  }
  if (!refusalReason) return <ReviewForm {...props} />;
  return (
    <Screen title="Review" footer={doneButton}>
      <Outcome
        muted
        icon={Clock}
        title="Not open for review"
        message={reviewRefusalMessages[refusalReason]}
      />
    </Screen>
  );
}

function ReviewForm({ booking, authorName, onSubmit }: WriteReviewScreenProps) {
  const form = useForm(reviewFields, { text: '' }, onSubmit);
  return (
    <Screen title="Write a review" footer={<SubmitButton form={form} label="Post review" />}>
      <ListRow
        leading={<Avatar name={booking.proName} />}
        title={booking.proName}
        detail={[bookingKindLabels[booking.kind], formatWhen(booking.start, booking.timeZone)]}
      />
      <StarsField form={form} name="stars" label="Your rating" />
      <ReviewTextField
        form={form}
        name="text"
        label="What should other families know? (optional)"
      />
      <Banner
        icon={Eye}
        message={`Your review shows as “${formatByline(authorName)}” to every adult on Pinnie, and can’t be edited. Leave your child’s name out.`}
      />
    </Screen>
  );
}
