rules_version = '2';

// Everything is denied unless it is allowed here. What people share is written only by functions.
service cloud.firestore {
  match /databases/{database}/documents {
    // A token outlives revocation by up to an hour, so every rule consults the user document.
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
    function isMediaUrl(value) {
      return isText(value, 1, 2000) && value.matches('(https?|file)://.*');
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
          && (user.photoUrl == null || isMediaUrl(user.photoUrl))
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

    match /adminDecisions/{decisionId} {
      allow read: if isAdmin();
    }
  }
}
