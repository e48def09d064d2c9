import type { Form } from '../../../components';
import type { ListingFormValues, TypedListing } from '../../../data/discover/listingFields';

export type ListingForm = Form<TypedListing, ListingFormValues>;
