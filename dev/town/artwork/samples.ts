import { poses, type Player } from './player';
import type { Scene } from './scene';

export interface Sample extends Scene {
  caption: string;
  /** If true, the item is clip.webm and the scene is its thumbnail. */
  isVideo?: boolean;
}

// prettier-ignore
const players = {
  amber: { skinColor: '#B87A52', hairColor: '#2B1B14', jerseyColor: '#FFB938', jerseyNumber: 10, hasPonytail: true },
  coral: { skinColor: '#F1C29E', hairColor: '#A8552A', jerseyColor: '#FF7F6B', jerseyNumber: 7, hasPonytail: true },
  white: { skinColor: '#84533A', hairColor: '#17110E', jerseyColor: '#F4F7FA', jerseyNumber: 23, hasPonytail: false },
  aqua: { skinColor: '#DDA57A', hairColor: '#33221A', jerseyColor: '#5FDCCB', jerseyNumber: 1, hasPonytail: false },
} satisfies Record<string, Player>;

export const clipPath = 'dev/town/artwork/clip.webm';
export const clipSeconds = 3;

export const clipScene: Scene = {
  sport: 'soccer',
  timeOfDay: 'sunset',
  player: players.amber,
  pose: poses.kick,
};

// prettier-ignore
export const portfolioSamples: Record<'priya' | 'cole', Sample[]> = {
  priya: [
    { sport: 'soccer', timeOfDay: 'sunset', player: players.white, pose: poses.kick, caption: 'A volley in the last of the light' },
    { sport: 'basketball', timeOfDay: 'morning', player: players.coral, pose: poses.layup, caption: 'Fast break at the Saturday league' },
    { sport: 'soccer', timeOfDay: 'night', player: players.aqua, pose: poses.dive, caption: 'The save that won the semifinal' },
    { sport: 'baseball', timeOfDay: 'morning', player: players.white, pose: poses.bat, caption: 'Eyes on the ball, opening day' },
    { sport: 'soccer', timeOfDay: 'night', player: players.coral, pose: poses.celebrate, caption: 'First goal of the season' },
    { sport: 'basketball', timeOfDay: 'sunset', player: players.aqua, pose: poses.layup, caption: 'One more before dinner' },
    { sport: 'soccer', timeOfDay: 'morning', player: players.coral, pose: poses.dribble, caption: 'Down the wing' },
    { sport: 'baseball', timeOfDay: 'sunset', player: players.aqua, pose: poses.bat, caption: 'Bottom of the sixth' },
    { sport: 'basketball', timeOfDay: 'night', player: players.white, pose: poses.layup, caption: 'Summer night finals' },
  ],
  cole: [
    { ...clipScene, isVideo: true, caption: 'From a fall highlight reel' },
    { sport: 'soccer', timeOfDay: 'morning', player: players.white, pose: poses.dive, caption: 'A still from the penalty shootout' },
    { sport: 'soccer', timeOfDay: 'night', player: players.aqua, pose: poses.dribble, caption: 'Friday night under the lights' },
  ],
};

// prettier-ignore
export const deliverySamples: Sample[] = [
  { sport: 'soccer', timeOfDay: 'morning', player: players.amber, pose: poses.kick, caption: 'The opening goal' },
  { sport: 'soccer', timeOfDay: 'morning', player: players.amber, pose: poses.celebrate, caption: 'And the celebration' },
  { sport: 'soccer', timeOfDay: 'sunset', player: players.amber, pose: poses.dribble, caption: '' },
  { ...clipScene, isVideo: true, caption: 'The winner, from the sideline' },
  { sport: 'soccer', timeOfDay: 'night', player: players.amber, pose: poses.celebrate, caption: 'Final whistle' },
];
