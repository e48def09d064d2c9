/** Draws a player as SVG. Coordinates are relative to the hip, and the ground is at y = 215. */
export type Point = readonly [x: number, y: number];

/** The middle joint (elbow or knee), then the end (hand or foot). */
type Limb = readonly [Point, Point];

export interface Pose {
  neck: Point;
  backArm: Limb;
  frontArm: Limb;
  backLeg: Limb;
  frontLeg: Limb;
  ball: Point;
  batTip?: Point;
}

export interface Player {
  skinColor: string;
  hairColor: string;
  jerseyColor: string;
  jerseyNumber: number;
  hasPonytail: boolean;
}

// prettier-ignore
export const poses = {
  kick: {
    neck: [-25, -150], ball: [275, 5],
    backArm: [[-105, -125], [-165, -80]], frontArm: [[55, -130], [120, -165]],
    backLeg: [[5, 100], [-25, 200]], frontLeg: [[95, 45], [190, 70]],
  },
  dribble: {
    neck: [40, -145], ball: [195, 175],
    backArm: [[-45, -120], [-80, -55]], frontArm: [[90, -75], [155, -105]],
    backLeg: [[-45, 95], [-145, 110]], frontLeg: [[75, 85], [65, 198]],
  },
  celebrate: {
    neck: [0, -150], ball: [-235, 178],
    backArm: [[-80, -180], [-120, -255]], frontArm: [[80, -180], [120, -255]],
    backLeg: [[-40, 95], [-115, 140]], frontLeg: [[60, 80], [20, 160]],
  },
  dive: {
    neck: [125, -75], ball: [290, -205],
    backArm: [[140, -165], [220, -205]], frontArm: [[205, -75], [268, -135]],
    backLeg: [[-90, 40], [-190, 60]], frontLeg: [[-45, 90], [-135, 145]],
  },
  layup: {
    neck: [10, -150], ball: [165, -285],
    backArm: [[-65, -105], [-125, -140]], frontArm: [[85, -175], [135, -240]],
    backLeg: [[-10, 95], [-55, 175]], frontLeg: [[90, 25], [70, 120]],
  },
  bat: {
    neck: [5, -150], ball: [270, -90], batTip: [-175, -320],
    backArm: [[-75, -105], [-82, -160]], frontArm: [[-25, -80], [-72, -140]],
    backLeg: [[-40, 100], [-100, 200]], frontLeg: [[70, 95], [110, 200]],
  },
} satisfies Record<string, Pose>;

const hip: Point = [0, 0];
const shortsColor = '#17293D';

export const interpolatePoint = (from: Point, to: Point, ratio: number): Point => [
  from[0] + (to[0] - from[0]) * ratio,
  from[1] + (to[1] - from[1]) * ratio,
];

const drawLine = (color: string, width: number, ...points: Point[]) =>
  `<polyline points="${points.join(' ')}" fill="none" stroke="${color}" stroke-width="${width}"
    stroke-linecap="round" stroke-linejoin="round"/>`;

const drawArm = (player: Player, shoulder: Point, [elbow, hand]: Limb) =>
  drawLine(player.skinColor, 27, shoulder, elbow, hand) +
  drawLine(player.jerseyColor, 37, shoulder, interpolatePoint(shoulder, elbow, 0.55));

const drawLeg = (player: Player, [knee, foot]: Limb) =>
  drawLine(player.skinColor, 36, hip, knee, foot) +
  drawLine('#FFFFFF', 37, interpolatePoint(knee, foot, 0.4), foot) +
  drawLine(shortsColor, 54, hip, interpolatePoint(hip, knee, 0.55)) +
  drawLine(shortsColor, 32, [foot[0] - 3, foot[1] + 4], [foot[0] + 30, foot[1] + 4]);

function drawHead({ skinColor, hairColor, hasPonytail }: Player, center: Point): string {
  const ponytail = `<path d="M-28-26C-70-58-74-4-112-14C-92 30-44 12-30-6Z" fill="${hairColor}"/>`;
  return `<g transform="translate(${center})">
    ${hasPonytail ? ponytail : ''}
    <circle r="40" fill="${skinColor}"/>
    <path d="M-38 18C-62-44 22-68 41-14C18-18 4-24-4-22C-8-4-20 2-24 16Z" fill="${hairColor}"/>
    <circle cx="21" cy="0" r="4" fill="#1B1512"/>
    <path d="M10 18Q20 27 30 17" fill="none" stroke="#1B1512" stroke-width="3" stroke-linecap="round"/>
  </g>`;
}

export function drawPlayer(player: Player, pose: Pose): string {
  const getSpinePoint = (ratio: number) => interpolatePoint(hip, pose.neck, ratio);
  const shoulder = getSpinePoint(0.85);
  const [chestX, chestY] = getSpinePoint(0.5);
  return [
    pose.batTip ? drawLine('#E9C893', 22, pose.frontArm[1], pose.batTip) : '',
    drawArm(player, shoulder, pose.backArm),
    drawLeg(player, pose.backLeg),
    drawLeg(player, pose.frontLeg),
    drawLine(player.skinColor, 28, shoulder, getSpinePoint(1.2)),
    drawLine(player.jerseyColor, 84, getSpinePoint(0.25), getSpinePoint(0.75)),
    `<text x="${chestX}" y="${chestY + 15}" text-anchor="middle" font-family="sans-serif"
      font-size="42" font-weight="800" fill="${shortsColor}">${player.jerseyNumber}</text>`,
    drawArm(player, shoulder, pose.frontArm),
    drawHead(player, getSpinePoint(1.33)),
  ].join('');
}
