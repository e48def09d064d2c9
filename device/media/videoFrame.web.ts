import type { LocalImage } from '../encodeJpeg';

const frameWidth = 480;
const timeoutMs = 15_000;

export async function extractVideoFrame(uri: string, offsetSeconds: number): Promise<LocalImage> {
  const video = Object.assign(document.createElement('video'), { muted: true, preload: 'auto' });
  let timer: ReturnType<typeof setTimeout> | undefined;
  await new Promise((resolve, reject) => {
    timer = setTimeout(() => reject(new Error(`Seek timed out after ${timeoutMs} ms.`)), timeoutMs);
    video.onerror = () => reject(new Error(`Video decoding failed: ${video.error?.message}`));
    video.onseeked = resolve;
    video.onloadedmetadata = () => (video.currentTime = offsetSeconds);
    video.src = uri;
  }).finally(() => clearTimeout(timer));
  if (video.videoWidth === 0) throw new Error('videoWidth is 0: no decodable video track.');

  const size = {
    width: frameWidth,
    height: Math.round((frameWidth * video.videoHeight) / video.videoWidth),
  };
  const canvas = Object.assign(document.createElement('canvas'), size);
  canvas.getContext('2d')?.drawImage(video, 0, 0, size.width, size.height);
  return { ...size, uri: canvas.toDataURL() };
}
