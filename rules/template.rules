rules_version = '2';

// firestore.rules is generated from rules/template.rules by `npm run build:rules`.
// Every path without a match below is denied to all clients.
service cloud.firestore {
  match /databases/{database}/documents {
    function getHeadPath(uid) {
      return /databases/$(database)/documents/users/$(uid)/sync/head;
    }

    // Only the server creates sync/head, and deleting it ends access before the ID token expires.
    function hasAccount() {
      return request.auth != null && exists(getHeadPath(request.auth.uid));
    }

    function isOwner(uid) {
      return hasAccount() && request.auth.uid == uid;
    }

    function isSharedByLink(link, kind) {
      return link.status == 'active' && (kind in /* always */
        || (link.shareMeds == true && kind in /* shareMeds */)
        || (link.shareSymptoms == true && kind in /* shareSymptoms */));
    }

    function isSharedWithCaller(uid, kind) {
      return hasAccount() && exists(getHeadPath(uid))
        && isSharedByLink(get(/databases/$(database)/documents/careLinks/$(uid + '_' + request.auth.uid)).data, kind);
    }

    function isValidEnvelope(record) {
      return record.keys().hasOnly(['kind', 'version', 'deleted', 'data', 'stamps', 'seq', 'at'])
        && record.kind in /* allKinds */
        && isInteger(record.version, 1, 1000)
        && record.deleted is bool
        && record.data is map
        && record.at == record.data.get('at', '')
        && record.stamps.deleted is string
        && record.stamps.size() <= 2000
        && record.stamps.values().join(',').matches('^([0-9a-z]{9}-[0-9a-z]{8},?)+$');
    }

    function hasNextSeq(uid, seq) {
      return seq is int && seq > get(getHeadPath(uid)).data.seq && seq <= getAfter(getHeadPath(uid)).data.seq;
    }

    function isString(value, min, max) {
      return value is string && value.size() >= min && value.size() <= max;
    }

    function isInteger(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function isNumber(value, min, max) {
      return value is number && value >= min && value <= max;
    }

    function isList(value, min, max) {
      return value is list && value.size() >= min && value.size() <= max;
    }

    /* kindFunctions */

    match /users/{uid} {
      allow get: if isOwner(uid);

      match /sync/head {
        allow get: if isOwner(uid);
        allow update: if isOwner(uid)
          && request.resource.data.keys().hasOnly(['seq'])
          && isInteger(request.resource.data.seq, resource.data.seq + 1, resource.data.seq + 500);
      }

      match /records/{recordId} {
        allow read: if isOwner(uid) || isSharedWithCaller(uid, resource.data.kind);
        // One statement for all kinds, because a write may evaluate only 1,000 expressions.
        // The kind is immutable, so a private record cannot be relabelled as a shared one.
        allow create, update: if isOwner(uid)
          && (resource == null || resource.data.kind == request.resource.data.kind)
          && isValidEnvelope(request.resource.data)
          && hasNextSeq(uid, request.resource.data.seq)
          && (request.resource.data.deleted
            ? request.resource.data.data.size() == 0
            : isValidData(request.resource.data.kind, request.resource.data.data));
      }
    }

    match /careLinks/{linkId} {
      allow read: if isOwner(resource.data.patientId) || isOwner(resource.data.caregiverId);
    }

    match /invitations/{invitationId} {
      allow read: if isOwner(resource.data.patientId);
    }
  }
}
