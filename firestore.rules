rules_version = '2';

// A path without a rule is denied. Roles, statuses, counters and tokens are written only by Cloud Functions.
service cloud.firestore {
  match /databases/{database}/documents {
    function getDocumentPath(collection, id) {
      return /databases/$(database)/documents/$(collection)/$(id);
    }

    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    function isDeletedAccount(uid) {
      return exists(getDocumentPath('deletedAccounts', uid));
    }

    // An ID token outlives its account by up to an hour. The tombstone refuses writes with such a token.
    function isActiveOwner(uid) {
      return isOwner(uid) && !isDeletedAccount(uid);
    }

    // The stored role is checked too, so a revoked editor's ID token is refused.
    function isEditor() {
      return request.auth != null
        && request.auth.token.get('role', '') == 'editor'
        && get(getDocumentPath('users', request.auth.uid)).data.role == 'editor';
    }

    function hasExactKeys(data, keys) {
      return data.keys().toSet() == keys.toSet();
    }

    function getChangedKeys() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isUuid(value) {
      return value is string && value.matches('[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}');
    }

    function isDateTime(value) {
      return value is string
        && value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])T([01][0-9]|2[0-3])(:[0-5][0-9]){2}[.][0-9]{3}Z');
    }

    function isRevision(value) {
      return value is int && value >= 0;
    }

    // Changing any of `keys` requires a higher revision, so a write that commits late cannot undo a newer one.
    function isRevisionOrdered(revisionKey, keys) {
      return !getChangedKeys().hasAny(keys.concat([revisionKey]))
        || request.resource.data[revisionKey] > resource.data[revisionKey];
    }

    match /catalog/manifest {
      allow get: if true;
    }

    match /categories/{categoryId} {
      allow read: if true;
    }

    match /places/{placeId} {
      allow read: if resource.data.status == 'published' || isEditor();
    }

    match /{parentPath=**}/articles/{articleId} {
      allow read: if resource.data.status == 'published' || isEditor();
    }

    match /placeRatings/{placeId} {
      allow get: if true;
    }

    match /users/{uid} {
      allow get: if isOwner(uid);
      allow update: if isActiveOwner(uid)
        && getChangedKeys().hasOnly(['displayName'])
        && isText(request.resource.data.displayName, 2, 40)
        && request.resource.data.displayName == request.resource.data.displayName.trim();

      match /listItems/{itemId} {
        function isValidListItem(item) {
          return hasExactKeys(item, [
              'id', 'userId', 'placeId', 'activityId', 'isCommunityActivity', 'title', 'createdAt',
              'isRemoved', 'removalRevision', 'state', 'doneAt', 'tripId', 'stateRevision',
              'position', 'positionRevision', 'note', 'noteRevision'
            ])
            && isUuid(itemId)
            && item.id == itemId
            && item.userId == uid
            && isUuid(item.placeId)
            && itemId == (item.activityId == null ? item.placeId : item.activityId)
            && item.isCommunityActivity is bool
            && isText(item.title, 1, 120)
            && isDateTime(item.createdAt)
            && item.isRemoved is bool
            && ((item.state == 'todo' && item.doneAt == null) || (item.state == 'done' && isDateTime(item.doneAt)))
            && (item.tripId == null || isUuid(item.tripId))
            && item.position is int
            && isText(item.note, 0, 500)
            && isRevision(item.removalRevision)
            && isRevision(item.stateRevision)
            && isRevision(item.positionRevision)
            && isRevision(item.noteRevision);
        }

        function isCheckOffRemoved(tripId) {
          let event = get(/databases/$(database)/documents/trips/$(tripId)/events/$(itemId)).data;
          return event.isRemoved && event.revision >= request.resource.data.stateRevision;
        }

        // An item leaves a trip only after its event's tombstone, so followers cannot keep an undone check-off.
        function isTripChangeOrdered(previousTripId) {
          return previousTripId in [null, request.resource.data.tripId]
            || !exists(getDocumentPath('trips', previousTripId))
            || isCheckOffRemoved(previousTripId);
        }

        allow read: if isOwner(uid);
        allow create: if isActiveOwner(uid) && isValidListItem(request.resource.data);
        allow update: if isActiveOwner(uid)
          && isValidListItem(request.resource.data)
          && !getChangedKeys().hasAny(['placeId', 'activityId', 'isCommunityActivity', 'title', 'createdAt'])
          && isRevisionOrdered('removalRevision', ['isRemoved'])
          && isRevisionOrdered('stateRevision', ['state', 'doneAt', 'tripId'])
          && isRevisionOrdered('positionRevision', ['position'])
          && isRevisionOrdered('noteRevision', ['note'])
          && isTripChangeOrdered(resource.data.tripId);
      }

      match /blockedUsers/{blockedUid} {
        function isValidBlockedUser(blockedUser) {
          return hasExactKeys(blockedUser, ['id', 'displayName', 'createdAt'])
            && blockedUser.id == blockedUid
            && blockedUid != uid
            && !isDeletedAccount(blockedUid)
            && isText(blockedUser.displayName, 2, 40)
            && isDateTime(blockedUser.createdAt);
        }

        allow read, delete: if isOwner(uid);
        allow create, update: if isActiveOwner(uid) && isValidBlockedUser(request.resource.data);
      }
    }

    match /posts/{postId} {
      allow read: if resource.data.status == 'visible' || isOwner(resource.data.userId) || isEditor();

      match /reports/{reporterUid} {
        allow read: if isEditor();
      }
    }

    match /trips/{tripId} {
      allow read: if isOwner(resource.data.userId);

      match /events/{eventId} {
        function getTripOwnerId() {
          return get(getDocumentPath('trips', tripId)).data.userId;
        }

        function isOwnUpload(key) {
          return key is string && get(getDocumentPath('uploads', key)).data.ownerId == request.auth.uid;
        }

        function isValidEvent(event) {
          return hasExactKeys(event, [
              'id', 'tripId', 'kind', 'placeId', 'activityId', 'text', 'photoKey',
              'occurredAt', 'createdAt', 'receivedAt', 'isRemoved', 'revision'
            ])
            && isUuid(eventId)
            && event.id == eventId
            && event.tripId == tripId
            && (event.kind == 'update' || (event.kind == 'check_off' && event.placeId != null))
            && (event.placeId == null || isUuid(event.placeId))
            && (event.activityId == null || isUuid(event.activityId))
            && (event.text == null || isText(event.text, 1, 1000))
            && (event.photoKey == null || isOwnUpload(event.photoKey))
            && isDateTime(event.occurredAt)
            && isDateTime(event.createdAt)
            && event.receivedAt == request.time
            && event.isRemoved is bool
            && (!event.isRemoved || (event.text == null && event.photoKey == null))
            && isRevision(event.revision);
        }

        allow read: if isOwner(getTripOwnerId());
        allow create: if isActiveOwner(getTripOwnerId()) && isValidEvent(request.resource.data);
        allow update: if isActiveOwner(getTripOwnerId())
          && isValidEvent(request.resource.data)
          && request.resource.data.revision > resource.data.revision;
      }
    }
  }
}
