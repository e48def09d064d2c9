rules_version = '2';

// Everything is denied unless it is allowed here. What people share is written only by functions.
service cloud.firestore {
  match /databases/{database}/documents {
    // A token outlives revocation by up to an hour, so the role comes from the user document.
    function recordAt(name, id) {
      return get(/databases/$(database)/documents/$(name)/$(id)).data;
    }
    function me() {
      return recordAt('users', request.auth.uid);
    }
    function isSelf(uid) {
      return request.auth != null && request.auth.uid == uid;
    }
    function hasRole(roles) {
      let user = me();
      return user.role in roles && user.deletedAt == null && user.suspendedAt == null;
    }
    function isAdult() {
      return request.auth != null && hasRole(['parent', 'coach', 'trainer', 'media']);
    }
    function isAdmin() {
      return request.auth != null && hasRole(['admin']);
    }
    function isChild() {
      return request.auth != null && hasRole(['child']);
    }
    function childMay(permission) {
      return isChild() && me().child.permissions[permission] == true;
    }
    // A rejected or suspended pro loses all access to families' data. A lapsed one can still read.
    function isUnbarredPro() {
      return request.auth != null && hasRole(['coach', 'trainer', 'media'])
        && recordAt('proProfiles', request.auth.uid).verifyStatus != 'rejected';
    }

    function changesOnly(keys) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(keys);
    }
    function hasExactly(data, keys) {
      return data.keys().hasOnly(keys) && data.keys().hasAll(keys);
    }
    function isText(value, min, max) {
      return value is string && value.size() >= min && value.size() <= max;
    }
    function isCents(value) {
      return value is int && value >= 0 && value <= 10000000;
    }
    function isDay(value) {
      return value is string && value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }
    function isTimeOfDay(value) {
      return value is string && value.matches('([01][0-9]|2[0-3]):[0-5][0-9]');
    }
    // Phones fetch these automatically. Without `settings/media`, the lookup fails and denies.
    function isMediaUrl(value) {
      return isText(value, 1, 2000) && value.matches(recordAt('settings', 'media').urlPattern);
    }
    function isSports(value) {
      return value is list && value.size() >= 1 && value.size() <= 16 && value.hasOnly([
        'soccer', 'basketball', 'baseball', 'softball', 'football', 'volleyball', 'hockey',
        'lacrosse', 'tennis', 'swimming', 'track', 'gymnastics', 'cheer', 'wrestling', 'golf', 'other'
      ]);
    }

    // ---- Accounts

    // An adult edits their own details. Creation, role, permissions and suspension are the server's.
    match /users/{uid} {
      function isValid(user) {
        return isText(user.name, 1, 80)
          && (user.photoUrl in [null, resource.data.photoUrl] || isMediaUrl(user.photoUrl))
          && user.zip is string && user.zip.matches('[0-9]{5}')
          && isSports(user.sports)
          && user.mutedTopics is list && user.mutedTopics.size() <= 5
          && user.mutedTopics.hasOnly(['messages', 'bookings', 'teams', 'payments', 'reminders']);
      }
      allow get: if isSelf(uid) || isAdmin();
      allow update: if isSelf(uid) && isAdult()
        && changesOnly(['name', 'photoUrl', 'zip', 'sports', 'mutedTopics'])
        && isValid(request.resource.data);
    }

    // A pro edits what they offer. Verification, the plan and the rating are the server's.
    match /proProfiles/{uid} {
      function arePaymentMethods(methods) {
        return hasExactly(methods, ['card', 'zelle', 'cashapp', 'venmo', 'checkPayee'])
          && methods.card is bool
          && isText(methods.zelle, 0, 120) && isText(methods.checkPayee, 0, 120)
          && methods.cashapp.matches('[A-Za-z0-9_-]{0,20}')
          && methods.venmo.matches('([A-Za-z0-9_-]{5,30})?')
          && (methods.card || methods.zelle + methods.cashapp + methods.venmo + methods.checkPayee != '');
      }
      function isValid(pro) {
        return isText(pro.bio, 0, 1000) && isSports(pro.sports) && pro.onboarded is bool
          && (pro.ratesCents == null || isCents(pro.ratesCents))
          && arePaymentMethods(pro.paymentMethods)
          && pro.timeZone in [
            'America/New_York', 'America/Chicago', 'America/Denver', 'America/Phoenix',
            'America/Los_Angeles', 'America/Anchorage', 'America/Adak', 'Pacific/Honolulu',
            'America/Puerto_Rico', 'Pacific/Guam', 'Pacific/Pago_Pago', 'Pacific/Majuro'
          ];
      }
      allow read: if isSelf(uid) || isAdmin();
      allow update: if isSelf(uid) && isAdult()
        && changesOnly(['bio', 'sports', 'ratesCents', 'timeZone', 'paymentMethods', 'onboarded'])
        && isValid(request.resource.data);
    }

    // Only guardians see a child's profile. It is shared between them, so the server writes it.
    match /children/{childId} {
      allow read: if isAdult() && request.auth.uid in resource.data.guardianIds;
    }

    // Reports, and the record of what was decided, are for admins alone.
    match /reports/{reportId} {
      allow read: if isAdmin();
    }
    match /adminDecisions/{decisionId} {
      allow read: if isAdmin();
    }

    // ---- Families

    // A parent sees where their consent stands, and the admin reviews signed forms.
    match /consentChecks/{parentId} {
      allow read: if (isSelf(parentId) && isAdult()) || isAdmin();
    }

    // A parent sees the guardians whom they have invited. Sign-in codes are read by nobody.
    match /guardianInvitations/{invitationId} {
      allow read: if isAdult() && isSelf(resource.data.parentId);
    }

    // ---- Discover

    // Adults see what is published, and an owner all of their own. An owner edits through a call,
    // since search fields, the waitlist and families' calendars must change with the content.
    match /listings/{listingId} {
      allow read: if isAdult()
        && (resource.data.status == 'published' || isSelf(resource.data.ownerId));
    }

    // A registration is between the child's guardians and the organizer. It is on the child's calendar too.
    match /registrations/{registrationId} {
      allow read: if isAdult() && request.auth.uid in resource.data.guardianIds;
      allow read: if isSelf(resource.data.organizerId) && isUnbarredPro();
      allow read: if childMay('calendar') && resource.data.childId == me().child.childId;
    }

    // ---- Booking

    // Any adult sees a trainer's weekly hours. Only that trainer writes them.
    match /availability/{windowId} {
      function isValid(window) {
        return hasExactly(window, [
            'trainerId', 'weekday', 'start', 'end', 'slotMinutes', 'capacity', 'priceCents', 'place'
          ])
          && isSelf(window.trainerId)
          && window.weekday is int && window.weekday >= 0 && window.weekday <= 6
          && isTimeOfDay(window.start) && isTimeOfDay(window.end) && window.start < window.end
          && window.slotMinutes in [30, 45, 60, 90]
          && window.capacity is int && window.capacity >= 1 && window.capacity <= 20
          && isCents(window.priceCents) && isText(window.place, 0, 200);
      }
      allow read: if isAdult();
      allow create: if isValid(request.resource.data) && hasRole(['trainer']);
      allow update: if isSelf(resource.data.trainerId) && hasRole(['trainer'])
        && isValid(request.resource.data);
      allow delete: if isSelf(resource.data.trainerId) && hasRole(['trainer']);
    }

    // Any adult sees the dates that a trainer or media pro has blocked. Only that pro writes them.
    match /blockedDates/{blockedId} {
      function isValid(blocked) {
        return hasExactly(blocked, ['trainerId', 'date']) && isSelf(blocked.trainerId)
          && isDay(blocked.date) && blockedId == blocked.trainerId + '_' + blocked.date;
      }
      allow read: if isAdult();
      allow create, update: if isValid(request.resource.data) && hasRole(['trainer', 'media']);
      allow delete: if isSelf(resource.data.trainerId) && hasRole(['trainer', 'media']);
    }

    // A pro's holds name nobody, so any adult may count the seats. A child's stay on the server.
    match /holds/{sheetId} {
      allow read: if isAdult();
    }

    // A booking is seen by its pro, its guardians, and its children if they may see the calendar.
    match /bookings/{bookingId} {
      allow read: if (isAdult() && request.auth.uid in resource.data.guardianIds)
        || (isSelf(resource.data.proId) && isUnbarredPro())
        || (childMay('calendar') && me().child.childId in resource.data.childIds);
    }

    // Only the trainer knows which clients are confirmed automatically.
    match /regulars/{regularId} {
      allow read: if isSelf(resource.data.proId) && isUnbarredPro();
    }

    // Only the person who asked knows that they are waiting for a seat.
    match /seatAlerts/{alertId} {
      allow read: if isSelf(resource.data.userId) && isAdult();
    }

    // ---- Messages

    // Members read a conversation, a child only with its `permission`. Only the server writes it.
    match /conversations/{conversationId} {
      function isMember(conversation) {
        return request.auth != null && request.auth.uid in conversation.memberIds
          && (isAdult() || childMay(conversation.permission));
      }
      function getMemberRole(conversation) {
        return conversation.members.get([request.auth.uid, 'role'], '');
      }
      function canReadMessages(conversation) {
        return isMember(conversation) && (getMemberRole(conversation) != 'pro' || isUnbarredPro());
      }
      function isInGoodStanding(pro) {
        return pro.verifyStatus == 'clear' && (request.time < pro.trialEndsAt
          || (pro.planEndsAt != null && request.time < pro.planEndsAt));
      }
      // Standing applies only to the `pro` role. Only that role sends announcements, and only
      // children send between teammates.
      function canSendMessage(conversation) {
        let role = getMemberRole(conversation);
        return isMember(conversation) && conversation.closedReason == null && (role == 'pro'
          ? isInGoodStanding(recordAt('proProfiles', request.auth.uid))
          : conversation.kind != 'announcement'
            && (conversation.permission != 'msgTeammates' || role == 'child'));
      }
      allow read: if isMember(resource.data);

      // A message is created by its sender and is then immutable. The sender can always get it,
      // which distinguishes a denied resend from a denied send.
      match /messages/{messageId} {
        function isValid(message) {
          return hasExactly(message, ['conversationId', 'senderId', 'body', 'mediaUrl', 'sentAt'])
            && messageId.matches('[A-Za-z0-9]{20}')
            && message.conversationId == conversationId && message.sentAt == request.time
            && isText(message.body, message.mediaUrl == null ? 1 : 0, 4000)
            && (message.mediaUrl == null || isMediaUrl(message.mediaUrl));
        }
        function isSenderPaused() {
          return request.time < me().get('messagingPausedUntil', request.time);
        }
        allow read: if canReadMessages(recordAt('conversations', conversationId));
        allow get: if isSelf(resource.data.senderId) && (isAdult() || isChild());
        allow create: if isSelf(request.resource.data.senderId) && isValid(request.resource.data)
          && canSendMessage(recordAt('conversations', conversationId)) && !isSenderPaused();
      }

      // A member writes their own read mark. Staff read the marks on their announcements.
      match /readMarks/{uid} {
        function isAnnouncer(conversation) {
          return conversation.kind == 'announcement' && canReadMessages(conversation)
            && getMemberRole(conversation) == 'pro';
        }
        allow get: if isSelf(uid) && canReadMessages(recordAt('conversations', conversationId));
        allow read: if isAnnouncer(recordAt('conversations', conversationId));
        allow create, update: if isSelf(uid) && request.resource.data == { 'readAt': request.time }
          && canReadMessages(recordAt('conversations', conversationId));
      }
    }

    // The owner sets `mutedIds` and removes `unread` entries. Only the server adds entries.
    match /inboxes/{uid} {
      function isValid(inbox, previousUnread) {
        let unreadDiff = inbox.get('unread', {}).diff(previousUnread);
        let mutedIds = inbox.get('mutedIds', []);
        return inbox.keys().hasOnly(['unread', 'mutedIds'])
          && unreadDiff.affectedKeys() == unreadDiff.removedKeys()
          && mutedIds is list && mutedIds.size() <= 1000;
      }
      allow read: if isSelf(uid) && (isAdult() || isChild());
      allow create, update: if isSelf(uid) && (isAdult() || isChild())
        && isValid(request.resource.data, resource == null ? {} : resource.data.get('unread', {}));
    }

    // Only its owner, an adult, reads or writes a block.
    match /blocks/{blockId} {
      function isValid(block) {
        return hasExactly(block, ['ownerId', 'blockedId', 'name']) && isSelf(block.ownerId)
          && isText(block.blockedId, 1, 160) && block.blockedId != block.ownerId
          && blockId == block.ownerId + '_' + block.blockedId && isText(block.name, 1, 80);
      }
      allow read, delete: if isAdult() && isSelf(resource.data.ownerId);
      allow create, update: if isAdult() && isValid(request.resource.data);
    }

    // The server creates a notice. Its recipient reads it and sets `readAt`.
    match /notices/{noticeId} {
      function isRecipient() {
        return isSelf(resource.data.userId) && (isAdult() || isChild() || isAdmin());
      }
      allow read: if isRecipient();
      allow update: if isRecipient() && changesOnly(['readAt'])
        && request.resource.data.readAt == request.time;
    }

    // ---- Money

    // An invoice is for its issuer and the billed family to read. Only the server writes it.
    match /invoices/{invoiceId} {
      allow read: if isAdult() && request.auth.uid in resource.data.guardianIds;
      allow read: if isSelf(resource.data.issuerId) && isUnbarredPro();
    }

    // A pro reads their own running totals, which the server updates with each invoice.
    match /proProfiles/{uid}/tallies/{tallyId} {
      allow read: if isSelf(uid) && isUnbarredPro();
    }

    // A client document is read by its pro and its parent. Only the server writes it.
    match /clients/{clientId} {
      allow read: if isSelf(resource.data.parentId) && isAdult();
      allow read: if isSelf(resource.data.proId) && isUnbarredPro();
    }

    // ---- Teams

    // A team's record lists its people, so removing someone there ends all their access at once.
    function isCoachOf(teamId) {
      return isUnbarredPro() && recordAt('teams', teamId).coachId == request.auth.uid;
    }
    function isStaffOf(teamId) {
      return isUnbarredPro() && request.auth.uid in recordAt('teams', teamId).staffIds;
    }
    function isGuardianOn(teamId) {
      return isAdult() && request.auth.uid in recordAt('teams', teamId).guardianIds;
    }
    function isChildOn(teamId, permission) {
      return childMay(permission) && me().child.childId in recordAt('teams', teamId).childIds;
    }

    // Staff, guardians, and players with any team permission see a team. Only the server writes it.
    match /teams/{teamId} {
      allow read: if isAdult() && request.auth.uid in resource.data.guardianIds;
      allow read: if isUnbarredPro() && request.auth.uid in resource.data.staffIds;
      allow read: if (childMay('calendar') || childMay('announcements')
          || childMay('msgTeammates') || childMay('msgCoaches'))
        && me().child.childId in resource.data.childIds;
    }

    // The owning parent writes a player's medical note. Only guardians and staff read it.
    match /teams/{teamId}/medicalNotes/{childId} {
      function isValid(note) {
        return hasExactly(note, ['contactName', 'contactPhone', 'allergies'])
          && isText(note.contactName, 0, 80) && isText(note.allergies, 0, 500)
          && note.contactPhone is string && note.contactPhone.matches('([+][0-9]{8,15})?');
      }
      allow read: if isStaffOf(teamId);
      allow get: if isAdult() && request.auth.uid in recordAt('children', childId).guardianIds;
      allow create, update: if isAdult() && isSelf(recordAt('children', childId).parentId)
        && childId in recordAt('teams', teamId).childIds
        && recordAt('teams', teamId).archivedAt == null
        && isValid(request.resource.data);
    }

    // The team sees its current players; only staff see who was removed.
    match /rosters/{playerId} {
      allow read: if isStaffOf(resource.data.teamId);
      allow read: if resource.data.status in ['invited', 'active']
        && (isGuardianOn(resource.data.teamId) || isChildOn(resource.data.teamId, 'msgTeammates'));
    }

    // Only the coach sees the addresses that they invited.
    match /invitations/{invitationId} {
      allow read: if isCoachOf(resource.data.teamId);
    }

    // ---- Schedule

    // A team's staff and guardians see its events, as do its players with the calendar permission.
    match /events/{eventId} {
      allow get: if request.auth != null && resource == null;
      allow read: if isGuardianOn(resource.data.teamId) || isStaffOf(resource.data.teamId)
        || isChildOn(resource.data.teamId, 'calendar');
    }

    // What concerns one player is for the staff and that child's guardians, never another family.
    function canReadPlayerRecord(player) {
      return isStaffOf(player.teamId)
        || isAdult() && request.auth.uid in recordAt('children', player.childId).guardianIds;
    }
    match /attendance/{markId} {
      allow read: if canReadPlayerRecord(resource.data);
    }
    match /attendanceTotals/{playerId} {
      allow read: if canReadPlayerRecord(resource.data);
    }
    match /answerNotes/{noteId} {
      allow read: if canReadPlayerRecord(resource.data);
    }

    // ---- Media and reviews

    // A delivery is private to its pro and the client's family. A child needs the media permission.
    function canReadDelivery(delivery) {
      return (isAdult() && request.auth.uid in delivery.guardianIds)
        || (isSelf(delivery.proId) && isUnbarredPro())
        || (childMay('media') && me().child.childId in delivery.childIds);
    }
    match /deliveries/{bookingId} {
      allow read: if canReadDelivery(resource.data);
    }

    // Adults see portfolios, and a media pro writes their own. Delivered files are the server's.
    match /mediaItems/{itemId} {
      function isOwnPortfolio(item) {
        return isSelf(item.ownerId) && item.bookingId == null && hasRole(['media']);
      }
      function isValid(item) {
        return hasExactly(item, [
            'ownerId', 'bookingId', 'type', 'url', 'thumbnailUrl', 'caption', 'name', 'mimeType',
            'bytes', 'seconds', 'createdAt'
          ])
          && item.type in ['photo', 'video'] && isMediaUrl(item.url)
          && (item.thumbnailUrl == null || isMediaUrl(item.thumbnailUrl))
          && isText(item.caption, 0, 200) && isText(item.name, 1, 255) && isText(item.mimeType, 1, 90)
          && item.bytes is int && item.bytes >= 1 && item.bytes <= 30 * 1024 * 1024
          && (item.seconds == null || (item.seconds is int && item.seconds >= 0 && item.seconds <= 86400));
      }
      function canStore(item) {
        return isOwnPortfolio(item) && isUnbarredPro() && isValid(item);
      }
      allow read: if resource.data.bookingId == null
        ? isAdult()
        : canReadDelivery(recordAt('deliveries', resource.data.bookingId));
      allow create: if canStore(request.resource.data) && request.resource.data.createdAt == request.time;
      // A retried upload overwrites the whole document, including createdAt.
      allow update: if isOwnPortfolio(resource.data) && canStore(request.resource.data)
        && request.resource.data.createdAt in [resource.data.createdAt, request.time];
      allow delete: if isOwnPortfolio(resource.data);
    }

    // Adults read reviews. The server writes them, with the rating that they add up to.
    match /reviews/{bookingId} {
      allow read: if isAdult();
    }
  }
}
