/** Generates clip.webm, the video that the sample town and the browser tests use. */
import { writeFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import { range } from '../../../domain/lists';
import { findChromium } from '../../../scripts/findChromium';
import { runScript } from '../../../scripts/runCommand';
import { interpolatePoint, poses, type Pose } from './player';
import { clipPath, clipScene, clipSeconds } from './samples';
import { drawScene, sceneSize } from './scene';

const framesPerSecond = 20;

function interpolatePose(from: Pose, to: Pose, ratio: number): Pose {
  const interpolateLimb = (limb: 'backArm' | 'frontArm' | 'backLeg' | 'frontLeg') =>
    [
      interpolatePoint(from[limb][0], to[limb][0], ratio),
      interpolatePoint(from[limb][1], to[limb][1], ratio),
    ] as const;
  return {
    neck: interpolatePoint(from.neck, to.neck, ratio),
    ball: interpolatePoint(from.ball, to.ball, ratio),
    backArm: interpolateLimb('backArm'),
    frontArm: interpolateLimb('frontArm'),
    backLeg: interpolateLimb('backLeg'),
    frontLeg: interpolateLimb('frontLeg'),
  };
}

const goalPose: Pose = { ...poses.kick, ball: [440, -40] };
const finalPose: Pose = { ...poses.celebrate, ball: [460, 30] };
const transitions = [
  [poses.dribble, poses.kick],
  [poses.kick, goalPose],
  [goalPose, finalPose],
] as const;
const framesPerTransition = (clipSeconds * framesPerSecond) / transitions.length;

const frames = transitions.flatMap(([from, to]) =>
  range(framesPerTransition).map((index) =>
    drawScene({ ...clipScene, pose: interpolatePose(from, to, index / framesPerTransition) }),
  ),
);

const recording = {
  frames,
  frameMs: 1000 / framesPerSecond,
  width: sceneSize.width / 2,
  height: sceneSize.height / 2,
};

/** Runs in the browser. Returns the bytes of the WebM file. */
async function recordFrames({ frames, frameMs, width, height }: typeof recording) {
  const images = frames.map((svg) =>
    Object.assign(new Image(), { src: `data:image/svg+xml,${encodeURIComponent(svg)}` }),
  );
  await Promise.all(images.map((image) => image.decode()));
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  const recorder = new MediaRecorder(canvas.captureStream(), {
    mimeType: 'video/webm;codecs=vp8',
    videoBitsPerSecond: 400_000,
  });
  const recorded = new Promise<BlobEvent>((resolve) =>
    recorder.addEventListener('dataavailable', resolve),
  );
  recorder.start();
  for (const image of images) {
    context?.drawImage(image, 0, 0, width, height);
    await new Promise((resolve) => setTimeout(resolve, frameMs));
  }
  recorder.stop();
  const { data } = await recorded;
  return [...new Uint8Array(await data.arrayBuffer())];
}

runScript(async () => {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  await writeFile(clipPath, Uint8Array.from(await page.evaluate(recordFrames, recording)));
  await browser.close();
});
