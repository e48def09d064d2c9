import { useState } from 'react';
import { newId } from '../api/store';

/** One id for the record that this screen creates, so that submitting twice creates it once. */
export const useDraftId = (): string => useState(newId)[0];
