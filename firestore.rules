rules_version = '2';

// Clients write three things, each as its owner: profile fields, a live point and a read flag.
// A path that is not matched here is readable and writable only by the server.
service cloud.firestore {
  match /databases/{database}/documents {
    function getProfilePath() {
      return /databases/$(database)/documents/users/$(request.auth.uid);
    }

    // An ID token outlives its account by up to an hour.
    function hasAccount() {
      return request.auth != null && exists(getProfilePath());
    }

    function isUser(userId) {
      return hasAccount() && request.auth.uid == userId;
    }

    function isListedIn(userIds) {
      return hasAccount() && request.auth.uid in userIds;
    }

    // Only the server writes the profile's email. The unverified phone number grants nothing.
    function isPendingInvitee() {
      return hasAccount()
        && resource.data.status == 'pending'
        && resource.data.invitee == get(getProfilePath()).data.email;
    }

    function isWithinDays(time, dayCount) {
      return time >= request.time - duration.value(dayCount, 'd');
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    match /users/{userId} {
      function isValidName(name) {
        return name is string && name.trim().size() > 0 && name.size() <= 60 && name.matches('[^\\p{Cc}]*');
      }

      function isValidPreferences(preferences) {
        return preferences is map
          && preferences.keys().hasOnly(['theft', 'zones', 'overspeed', 'maintenance', 'alarm', 'contacts'])
          && preferences.values().hasOnly([true, false]);
      }

      function isValidProfile(profile) {
        return (profile.displayName == resource.data.displayName || isValidName(profile.displayName))
          && (profile.phone == null || profile.phone.matches('[+][1-9][0-9]{6,14}'))
          && profile.country in ['AR', 'CL', 'UY']
          && profile.language in ['es', 'en']
          && isValidPreferences(profile.notificationPreferences);
      }

      // A deleted user reads a missing document, which tells the app to sign out.
      allow get: if request.auth != null && request.auth.uid == userId;
      allow update: if isUser(userId)
        && changesOnly(['displayName', 'phone', 'country', 'language', 'notificationPreferences'])
        && isValidProfile(request.resource.data);
    }

    match /subscriptions/{subscriptionId} {
      allow read: if isUser(resource.data.userId);
    }

    match /vehicles/{vehicleId} {
      function isVehicleOwner() {
        return isUser(get(/databases/$(database)/documents/vehicles/$(vehicleId)).data.ownerId);
      }

      allow read: if isUser(resource.data.ownerId);

      match /trips/{tripId} {
        allow read: if isVehicleOwner() && isWithinDays(resource.data.startAt, 30);
      }

      match /fixChunks/{chunkId} {
        allow read: if isVehicleOwner() && isWithinDays(resource.data.startAt, 30);
      }

      match /maintenanceItems/{itemId} {
        allow read: if isVehicleOwner();
      }
    }

    match /alarmSites/{siteId} {
      function getSite() {
        return get(/databases/$(database)/documents/alarmSites/$(siteId)).data;
      }

      allow read: if isListedIn(resource.data.memberIds);

      match /events/{eventId} {
        allow read: if isListedIn(getSite().memberIds) && isWithinDays(resource.data.ts, 90);
      }

      match /schedules/{scheduleId} {
        allow read: if isUser(getSite().ownerId);
      }
    }

    match /siteGuests/{guestId} {
      allow read: if isUser(resource.data.ownerId) || isUser(resource.data.userId) || isPendingInvitee();
    }

    match /contacts/{contactId} {
      allow read: if isUser(resource.data.ownerId) || isUser(resource.data.contactUserId) || isPendingInvitee();
    }

    match /shareSessions/{sessionId} {
      allow read: if isUser(resource.data.userId) || isListedIn(resource.data.recipientIds);

      match /livePoints/latest {
        function getSession() {
          return get(/databases/$(database)/documents/shareSessions/$(sessionId)).data;
        }

        function isSharing(session) {
          return session.status == 'active'
            && session.shareLocation
            && (session.endsAt == null || request.time < session.endsAt);
        }

        function isValidPoint(point) {
          return point.keys().hasOnly(['lat', 'lng', 'accuracyM', 'ts'])
            && point.lat is number && math.abs(point.lat) <= 90
            && point.lng is number && math.abs(point.lng) <= 180
            && point.accuracyM is number && point.accuracyM >= 0
            && point.ts is timestamp;
        }

        allow get: if isSharing(getSession())
          && (isUser(getSession().userId) || isListedIn(getSession().viewerIds));
        allow create, update: if isSharing(getSession())
          && isUser(getSession().userId)
          && isValidPoint(request.resource.data);
      }
    }

    match /sosAlerts/{alertId} {
      allow read: if isUser(resource.data.userId);
    }

    match /notifications/{notificationId} {
      allow read: if isUser(resource.data.userId);
      allow update: if isUser(resource.data.userId)
        && changesOnly(['read'])
        && request.resource.data.read is bool;
    }
  }
}
