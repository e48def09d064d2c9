import type { CalendarKind } from '../data/calendar/items';

/** `deep` is drawn on `pale` and on white; `vivid` is drawn on ink. */
export const kindHues: Record<CalendarKind, { deep: string; pale: string; vivid: string }> = {
  practice: { deep: '#1B6B3F', pale: '#BFE8CC', vivid: '#5FDB86' },
  game: { deep: '#8A5200', pale: '#FFDD99', vivid: '#FFC23D' },
  tournament: { deep: '#A3301F', pale: '#FFCDC2', vivid: '#FF8A70' },
  camp: { deep: '#0B6670', pale: '#B5E7EC', vivid: '#3FDDEB' },
  training: { deep: '#1F54A8', pale: '#C8DCFF', vivid: '#6FA8FF' },
  media: { deep: '#6B3FA8', pale: '#E2D2FA', vivid: '#BC92FF' },
  tryout: { deep: '#A02562', pale: '#FBCDE2', vivid: '#FF85C0' },
  program: { deep: '#4A5560', pale: '#DADFE4', vivid: '#DADFE4' },
};
