/** Draws the sample town's pictures as SVG. */
import { range } from '../../../domain/lists';
import { drawPlayer, type Player, type Pose } from './player';

export const sceneSize = { width: 1200, height: 900 };

const palettes = {
  morning: { skyTop: '#62B6E8', skyBottom: '#E4F5F7', sun: '#FFFBE0', trees: '#2F7D5B' },
  sunset: { skyTop: '#F0705A', skyBottom: '#FFD98A', sun: '#FFF2C4', trees: '#6B4A55' },
  night: { skyTop: '#111D45', skyBottom: '#4A5AA3', sun: '#EEF2FF', trees: '#14283F' },
};

const drawGrass = () =>
  `<rect y="560" width="1200" height="340" fill="#3E9B57"/>` +
  range(7)
    .map(
      (index) => `<path d="M${index * 200 - 50} 560h100L${index * 440 - 610} 900h-220Z"
        fill="#FFFFFF" opacity="0.08"/>`,
    )
    .join('');

const drawGoalNet = () =>
  range(10)
    .map((index) => `M${885 + index * 30} 400v195M855 ${420 + index * 19}h330`)
    .join('');

const venues = {
  soccer: `${drawGrass()}
    <g fill="none" stroke="#FFFFFF" stroke-linejoin="round">
      <path d="${drawGoalNet()}" stroke-width="2" opacity="0.55"/>
      <path d="M855 598V400h330v198" stroke-width="12"/>
      <path d="M0 598h1200M700 598L610 690h590M0 850Q200 760 0 680" stroke-width="6" opacity="0.7"/>
    </g>`,
  basketball: `<rect y="560" width="1200" height="340" fill="#2C6E9B"/>
    <path d="M1200 640H620C330 650 240 830 560 850H1200Z" fill="#D9744A" stroke="#FFFFFF" stroke-width="7"/>
    <g fill="none" stroke-linecap="round" stroke-linejoin="round">
      <path d="M1110 740V270L1030 215" stroke="#22303F" stroke-width="20"/>
      <path d="M1022 120V290" stroke="#FFFFFF" stroke-width="16"/>
      <path d="M905 255l22 95 26-95 22 95 26-95M929 255l22 95 26-95" stroke="#FFFFFF" stroke-width="4"/>
      <path d="M898 252h116" stroke="#E8502A" stroke-width="12"/>
    </g>`,
  baseball: `${drawGrass()}
    <ellipse cx="600" cy="800" rx="560" ry="150" fill="#C98B58"/>
    <path d="M0 640L760 810L1200 620" fill="none" stroke="#FFFFFF" stroke-width="6" opacity="0.8"/>
    <path d="M715 795h90v20l-45 18-45-18Z" fill="#FFFFFF"/>`,
};

const balls = {
  soccer: `<circle r="40" fill="#FFFFFF"/><path d="M0-16L15-5L9 13H-9L-15-5Z" fill="#17293D"/>
    <circle r="34" fill="none" stroke="#17293D" stroke-width="11" stroke-dasharray="17 25.7"/>`,
  basketball: `<circle r="42" fill="#F08A30"/>
    <path d="M-42 0H42M0-42V42M-29-30Q-6 0-29 30M29-30Q6 0 29 30" fill="none" stroke="#5A2A0E" stroke-width="3"/>`,
  baseball: `<circle r="20" fill="#FFFFFF"/>
    <path d="M-12-15Q-2 0-12 15M12-15Q2 0 12 15" fill="none" stroke="#D43B3B" stroke-width="3"/>`,
};

export interface Scene {
  sport: keyof typeof venues;
  timeOfDay: keyof typeof palettes;
  player: Player;
  pose: Pose;
}

const drawTrees = (color: string) =>
  range(14)
    .map((index) => {
      const radius = 60 + ((index * 37) % 45);
      return `<circle cx="${index * 95}" cy="550" r="${radius}" fill="${color}"/>`;
    })
    .join('');

export function drawScene({ sport, timeOfDay, player, pose }: Scene): string {
  const { width, height } = sceneSize;
  const { skyTop, skyBottom, sun, trees } = palettes[timeOfDay];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="${skyTop}"/><stop offset="1" stop-color="${skyBottom}"/>
    </linearGradient>
    <rect width="${width}" height="570" fill="url(#sky)"/>
    <circle cx="290" cy="240" r="125" fill="${sun}" opacity="0.2"/>
    <circle cx="290" cy="240" r="70" fill="${sun}"/>
    <path d="M790 95h150M740 130h280M70 350h170" stroke="#FFFFFF" stroke-width="44" stroke-linecap="round" opacity="0.25"/>
    <path d="M0 470Q250 350 560 450T1200 410V570H0Z" fill="${trees}" opacity="0.35"/>
    ${drawTrees(trees)}
    ${venues[sport]}
    <g transform="translate(560 520) scale(1.12)">
      <ellipse cy="222" rx="170" ry="18" opacity="0.2"/>
      ${drawPlayer(player, pose)}
      <g transform="translate(${pose.ball})">${balls[sport]}</g>
    </g>
  </svg>`;
}
