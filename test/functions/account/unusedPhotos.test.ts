import { existsSync } from 'node:fs';
import { getPhotoPath } from '../../../data/media/photoPaths';
import { mediaDirectory } from '../../../dev/functions/mediaDirectory';
import { getDevMediaUrl } from '../../../dev/mediaUrl';
import { ref } from '../../../functions/core/store';
import { waitUntil } from '../../support/backend';
import { newProgram } from '../../support/discover';
import { freshId, newParent, newPro } from '../../support/people';

let coach;

beforeAll(async () => {
  coach = await newPro('coach');
});

async function uploadPhoto(directory) {
  const path = getPhotoPath(coach.uid, directory, freshId());
  await mediaDirectory.write(path, Buffer.from('photo'));
  return {
    photoUrl: getDevMediaUrl(path),
    isStored: () => existsSync(mediaDirectory.resolvePath(path)),
  };
}

test('removing a profile photo deletes its file', async () => {
  const { photoUrl, isStored } = await uploadPhoto('profile');
  await ref('users', coach.uid).update({ photoUrl });

  await ref('users', coach.uid).update({ photoUrl: null });

  await waitUntil(() => expect(isStored()).toBe(false));
});

describe('the file of a listing’s cover', () => {
  let photoUrl, isStored, listingId;

  beforeEach(async () => {
    ({ photoUrl, isStored } = await uploadPhoto('listings'));
    listingId = await newProgram(coach, { photoUrl });
  });

  const removeCover = () => newProgram(coach, { listingId, photoUrl: null });

  test('is deleted when the cover is removed', async () => {
    await removeCover();
    expect(isStored()).toBe(false);
  });

  test('is deleted with the listing', async () => {
    await coach.call('deleteListing', { listingId });
    expect(isStored()).toBe(false);
  });

  test('is kept while another listing uses it', async () => {
    await newProgram(coach, { photoUrl });
    await removeCover();
    expect(isStored()).toBe(true);
  });

  test('is kept while an open report shows it', async () => {
    const parent = await newParent();
    await parent.call('submitReport', {
      reportId: freshId(),
      kind: 'listing',
      targetId: listingId,
      reason: 'misleading',
    });
    await removeCover();
    expect(isStored()).toBe(true);
  });
});
