rules_version = '2';

// Whatever is not allowed here is refused. Money, inventory and roles are written only by the
// server, and staff have no access of their own: they act through callables.
service cloud.firestore {
  match /databases/{database}/documents {
    function before() {
      return resource.data;
    }

    function after() {
      return request.resource.data;
    }

    function isUser(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    function ownsIt() {
      return isUser(before().userId);
    }

    // A token outlives its deleted account by up to an hour, so the account is looked up.
    function staysOwn(id) {
      return isUser(after().userId)
        && after().id == id
        && exists(/databases/$(database)/documents/users/$(request.auth.uid));
    }

    function changesOnly(keys) {
      return after().diff(before()).affectedKeys().hasOnly(keys);
    }

    function hasExactly(value, keys) {
      return value.keys().toSet() == keys.toSet();
    }

    function isText(value, min, max) {
      return value is string && value.size() >= min && value.size() <= max;
    }

    function isWhole(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function isId(value) {
      return value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}');
    }

    function isDate(value) {
      return value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    // Rules cannot loop, so the list is checked as one text; splitting it again proves the types.
    function isIdList(value, max) {
      return value is list
        && value.size() <= max
        && (value.size() == 0
          || (value.join(',').split(',') == value
            && (value.join(',') + ',').matches('([A-Za-z0-9_-]{1,128},)+')));
    }

    // Read by anyone. None of these holds a user id.

    match /deals/{id} {
      allow read;
    }

    match /packages/{id} {
      allow get: if resource == null || before().published == true;
    }

    match /packageCards/{id} {
      allow read;
    }

    match /catalogue/{id} {
      allow read;
    }

    match /departures/{id} {
      allow read;
    }

    match /busSeatHolds/{id} {
      allow read;
    }

    // Read by their owner.

    match /bookings/{id} {
      allow read: if ownsIt();
    }

    match /payments/{id} {
      allow read: if ownsIt();
    }

    match /refunds/{id} {
      allow read: if ownsIt();
    }

    match /savedPaymentMethods/{id} {
      allow read: if ownsIt();
    }

    match /notices/{id} {
      allow read: if ownsIt();
    }

    // Read and written by their owner.

    match /users/{uid} {
      function isEmail(value) {
        return isText(value, 3, 254) && value.matches("[A-Za-z0-9_'+.-]+@[A-Za-z0-9.-]+[.][A-Za-z]{2,}");
      }

      function isPreferences(value) {
        return hasExactly(value, ['mail', 'sms', 'reminders'])
          && value.mail is bool
          && value.sms is bool
          && value.reminders is bool;
      }

      allow get: if isUser(uid);
      allow update: if isUser(uid)
        && changesOnly(['name', 'email', 'preferences', 'savedExcursions'])
        && isText(after().name, 0, 80)
        && (after().email == null || isEmail(after().email))
        && isPreferences(after().preferences)
        && isIdList(after().savedExcursions, 100);
    }

    match /travelerProfiles/{id} {
      allow read: if ownsIt();
      // A delete whose answer was lost is sent again, and then finds nothing.
      allow delete: if request.auth != null && (resource == null || ownsIt());
      allow create, update: if (resource == null || ownsIt())
        && staysOwn(id)
        && hasExactly(after(), [
          'id', 'userId', 'firstName', 'lastName', 'dob', 'gender', 'nationality',
          'passportNo', 'passportExpiry'
        ])
        && isText(after().firstName, 1, 50)
        && isText(after().lastName, 0, 50)
        && isDate(after().dob)
        && after().gender in ['female', 'male', 'other']
        && after().nationality.matches('[A-Z]{2}')
        && (after().passportNo == null || after().passportNo.matches('[A-Z0-9]{5,12}'))
        && (after().passportExpiry == null || isDate(after().passportExpiry));
    }

    match /trips/{id} {
      // Revoking keeps the old token, so that sharing again can be made to replace it.
      function sharingIsSound() {
        return after().shareToken == before().shareToken
          ? after().shareEnabled in [false, before().shareEnabled]
          : after().shareEnabled == true && after().shareToken.matches('[0-9a-f]{32}');
      }

      allow read: if ownsIt();
      allow update: if ownsIt()
        && changesOnly(['name', 'shareEnabled', 'shareToken'])
        && (after().name == before().name || isText(after().name, 1, 60))
        && sharingIsSound();
    }

    match /enquiries/{id} {
      allow read: if ownsIt();
      allow create: if staysOwn(id)
        && hasExactly(after(), [
          'id', 'userId', 'packageId', 'destination', 'startDate', 'endDate', 'travelers',
          'budgetPaise', 'phone', 'notes', 'status', 'createdAt'
        ])
        && (after().packageId == null || isId(after().packageId))
        && isText(after().destination, 1, 80)
        && isDate(after().startDate)
        && (after().endDate == null || isDate(after().endDate))
        && isWhole(after().travelers, 1, 50)
        && (after().budgetPaise == null || (after().budgetPaise is int && after().budgetPaise >= 0))
        && after().phone.matches('[+][1-9][0-9]{5,14}')
        && isText(after().notes, 0, 2000)
        && after().status == 'new'
        && after().createdAt is int;
    }

    match /supportTickets/{id} {
      function isOwnBooking(bookingId) {
        return isId(bookingId)
          && isUser(get(/databases/$(database)/documents/bookings/$(bookingId)).data.userId);
      }

      allow read: if ownsIt();
      allow create: if staysOwn(id)
        && hasExactly(after(), [
          'id', 'userId', 'bookingId', 'category', 'message', 'status', 'reply', 'createdAt'
        ])
        && (after().bookingId == null || isOwnBooking(after().bookingId))
        && after().category in ['cancel', 'modify', 'payment', 'app_issue', 'other']
        && isText(after().message, 1, 2000)
        && after().status == 'open'
        && after().reply == null
        && after().createdAt is int;
    }
  }
}
