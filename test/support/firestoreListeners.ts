/**
 * Tracks a page's Firestore listeners, to correct two defects of the emulator:
 * - It keeps the listeners of a closed or reloaded page, and reruns their queries in every write.
 * - A listener never receives a write that commits while the emulator is adding that listener.
 */

const createSession = () => ({
  nextRequestId: 0,
  nextOffset: 0,
  database: '',
  targetIds: new Set(),
});

/** Applies one WebChannel request, whose body holds `count` messages starting at offset `ofs`. */
function recordRequest(session, query, body) {
  session.nextRequestId = Math.max(session.nextRequestId, Number(query.get('RID')) + 1);
  session.nextOffset = Math.max(
    session.nextOffset,
    Number(body.get('ofs')) + Number(body.get('count')),
  );
  for (const [fieldName, value] of body) {
    if (!fieldName.endsWith('___data__')) continue;
    const { database, addTarget, removeTarget } = JSON.parse(value);
    session.database = database;
    if (addTarget) session.targetIds.add(addTarget.targetId);
    if (removeTarget) session.targetIds.delete(removeTarget);
  }
}

// The emulator closes the socket after rejecting an expired session, so no socket is reused.
const sendToChannel = (channelUrl, query, requestOptions = {}) =>
  fetch(`${channelUrl}?${new URLSearchParams({ VER: 8, ...query })}`, {
    ...requestOptions,
    headers: { connection: 'close' },
  });

function removeTargets(channelUrl, sessionId, { nextRequestId, nextOffset, database, targetIds }) {
  const query = { SID: sessionId, RID: nextRequestId, AID: 0 };
  const body = new URLSearchParams({ count: targetIds.size, ofs: nextOffset });
  for (const [index, targetId] of [...targetIds].entries()) {
    body.set(`req${index}___data__`, JSON.stringify({ database, removeTarget: targetId }));
  }
  return sendToChannel(channelUrl, query, { method: 'POST', body });
}

export function trackFirestoreListeners(page) {
  const sessionsById = new Map();
  // A session's first request has no SID; the server assigns one in its response.
  let unnamedSession = createSession();
  let channelUrl;

  page.on('requestfinished', (request) => {
    const { pathname, searchParams } = new URL(request.url());
    if (!pathname.endsWith('/Listen/channel') || !request.postData()) return;
    const session = sessionsById.get(searchParams.get('SID')) ?? unnamedSession;
    recordRequest(session, searchParams, new URLSearchParams(request.postData()));
  });

  page.on('request', (request) => {
    const { origin, pathname, searchParams } = new URL(request.url());
    if (!pathname.endsWith('/Listen/channel')) return;
    channelUrl = origin + pathname;
    const sessionId = searchParams.get('SID');
    if (!sessionId) unnamedSession = createSession();
    else if (!sessionsById.has(sessionId)) sessionsById.set(sessionId, unnamedSession);
  });

  /**
   * Ends the current session, so the SDK opens another and adds its listeners again. The app gets
   * a snapshot only from a listener that had missed a write.
   */
  async function restartListeners() {
    const sessionId = [...sessionsById.keys()].at(-1);
    if (!sessionId) return;
    const { nextRequestId } = sessionsById.get(sessionId);
    await sendToChannel(channelUrl, { SID: sessionId, RID: nextRequestId, TYPE: 'terminate' });
  }

  /** Call it after the page has closed. */
  async function removeListeners() {
    for (const [sessionId, session] of sessionsById) {
      if (session.targetIds.size > 0) await removeTargets(channelUrl, sessionId, session);
    }
  }

  return { restartListeners, removeListeners };
}
