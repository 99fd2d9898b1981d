rules_version = '2';

// Whatever no rule allows is denied. Every collection that is not named here is server-only.
service cloud.firestore {
  match /databases/{database}/documents {
    function hasCallerType(callerType) {
      return request.auth != null
        && request.auth.token.firebase.sign_in_provider == 'custom'
        && request.auth.token.get('callerType', '') == callerType;
    }

    // Read from documents, because the claims of a token outlive a change to either.
    function isActiveMember() {
      let member = get(/databases/$(database)/documents/members/$(request.auth.uid)).data;
      let settings = get(/databases/$(database)/documents/instance/settings).data;
      return !member.isDisabled
        && (!member.get('isDemoAccount', false) || settings.isDemo)
        && request.auth.token.auth_time >= member.get('signInValidAfterSeconds', 0)
        && (request.auth.token.get('hasSecondFactor', false) || !settings.requires2fa);
    }

    function isMember() {
      return hasCallerType('member') && isActiveMember();
    }

    match /notifications/forms {
      allow get: if isMember();
    }

    match /sessions/{sessionId} {
      function getSession() {
        return get(/databases/$(database)/documents/sessions/$(sessionId)).data;
      }

      function isGuest() {
        return hasCallerType('guest') && request.auth.token.sessionId == sessionId;
      }

      function isParticipant(session) {
        return (isGuest() || isMember()) && request.auth.uid in session.participantIds;
      }

      function isOpen(session) {
        return session.status == 'open' && request.time < session.expiresAt;
      }

      // The host keeps reading after the end, to merge the last edits into the draft.
      function canRead() {
        let session = getSession();
        return isParticipant(session)
          && (isOpen(session) || request.auth.uid == session.hostUserId);
      }

      function canWrite() {
        let session = getSession();
        return isParticipant(session) && isOpen(session);
      }

      allow get: if isParticipant(resource.data);

      // editId is {editorId}~{deviceId}~{fieldPath}.
      match /edits/{editId} {
        function isOwnEdit(edit) {
          return edit.editorId == request.auth.uid && editId.split('~')[0] == request.auth.uid;
        }

        // value is JSON text, because rules cannot measure a nested value. The limits equal
        // MAX_ENCODED_VALUE_LENGTH and MAX_CLOCK_LEAD_MS in core/live.
        function isValidEdit(edit) {
          return editId.matches('[^~]+~[\\w-]{1,64}~[\\w.-]{1,259}')
            && edit.keys().hasOnly(['schemaVersion', 'value', 'editorId', 'at', 'logicalTimestamp'])
            && edit.schemaVersion == 1
            && edit.at == request.time
            && edit.value is string
            && edit.value.size() <= 100000
            && edit.logicalTimestamp is int
            && edit.logicalTimestamp <= request.time.toMillis() + 60000;
        }

        allow read: if canRead();
        allow create, update: if canWrite()
          && isOwnEdit(request.resource.data)
          && isValidEdit(request.resource.data);
      }

      match /presence/{participantId} {
        function isValidPresence(presence) {
          return presence.keys().hasOnly(['schemaVersion', 'fieldPath', 'isSending', 'pingId', 'at'])
            && presence.schemaVersion == 1
            && presence.at == request.time
            && presence.isSending is bool
            && presence.pingId is int
            && (presence.fieldPath == null || presence.fieldPath.matches('[\\w.-]{1,259}'));
        }

        allow read: if canRead();
        allow create, update: if canWrite()
          && participantId == request.auth.uid
          && isValidPresence(request.resource.data);
      }
    }
  }
}
