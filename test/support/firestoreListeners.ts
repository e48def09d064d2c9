/**
 * The Firestore emulator keeps the listeners of a closed or reloaded page, and reruns their queries
 * inside every later write. This records a page's listeners, so that the test can remove them.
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

function removeTargets(channelUrl, sessionId, { nextRequestId, nextOffset, database, targetIds }) {
  const query = new URLSearchParams({ VER: 8, SID: sessionId, RID: nextRequestId, AID: 0 });
  const body = new URLSearchParams({ count: targetIds.size, ofs: nextOffset });
  for (const [index, targetId] of [...targetIds].entries()) {
    body.set(`req${index}___data__`, JSON.stringify({ database, removeTarget: targetId }));
  }
  return fetch(`${channelUrl}?${query}`, { method: 'POST', body });
}

/** Returns a function that removes the page's listeners. Call it after the page has closed. */
export function trackFirestoreListeners(page) {
  const sessionsById = new Map();
  // A session's first request has no SID; the server assigns one in its response.
  let unnamedSession = createSession();
  let channelUrl;

  page.on('requestfinished', (request) => {
    const { origin, pathname, searchParams } = new URL(request.url());
    if (!pathname.endsWith('/Listen/channel') || !request.postData()) return;
    channelUrl = origin + pathname;
    const session = sessionsById.get(searchParams.get('SID')) ?? unnamedSession;
    recordRequest(session, searchParams, new URLSearchParams(request.postData()));
  });

  page.on('request', (request) => {
    const { pathname, searchParams } = new URL(request.url());
    if (!pathname.endsWith('/Listen/channel')) return;
    const sessionId = searchParams.get('SID');
    if (!sessionId) unnamedSession = createSession();
    else if (!sessionsById.has(sessionId)) sessionsById.set(sessionId, unnamedSession);
  });

  return async function removeListeners() {
    for (const [sessionId, session] of sessionsById) {
      if (session.targetIds.size > 0) await removeTargets(channelUrl, sessionId, session);
    }
  };
}
