rules_version = '2';

// A path without a rule is denied, so only Cloud Functions can use it: invite codes, quotas,
// purchases, rate and quote caches, usage counters and deleted_users. No rule allows a delete.
service cloud.firestore {
  match /databases/{database}/documents {
    // Callers

    // A deleted user's ID token stays valid for up to an hour.
    function isSignedIn() {
      return request.auth != null
        && !exists(/databases/$(database)/documents/deleted_users/$(request.auth.uid));
    }

    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId && isSignedIn();
    }

    // Values. A method of the wrong type is an error, which denies the request.

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isName(value) {
      return isText(value, 120);
    }

    function isId(value) {
      return value.matches('[0-9a-fA-F-]{36}');
    }

    function isCurrency(value) {
      return value.matches('[A-Z]{3}');
    }

    function isDate(value) {
      return value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}');
    }

    function isDecimal(value) {
      return value.size() <= 40 && value.matches('-?[0-9]+([.][0-9]+)?');
    }

    // Rules have no loops, so the keys and the values are each checked as one string.
    function isSplitWeights(value) {
      return value.size() <= 20
        && value.keys().join('').size() <= 2560
        && value.values().join(',').matches('[0-9.]{1,40}(,[0-9.]{1,40}){0,19}');
    }

    // Streams

    function isNextHead() {
      let head = request.resource.data;
      return head.size() == 2 && isId(head.epoch) && head.sequence is int
        && (resource == null
          ? head.sequence == 1
          : head.sequence == resource.data.sequence + 1 && head.epoch == resource.data.epoch);
    }

    // The record carries the sequence that the same commit gives to the head at headPath.
    function isStreamRecord(headPath, recordId) {
      let record = request.resource.data;
      return record.size() == 10
        && isId(recordId)
        && (resource == null || record.entity == resource.data.entity)
        && record.schema_version == 1
        && record.version is int
        && record.updated_at is int
        && isId(record.device_id)
        && isName(record.device_name)
        && (record.change_id == null || isId(record.change_id))
        && record.deleted is bool
        && record.sequence == getAfter(headPath).data.sequence
        && (!exists(headPath) || record.sequence == get(headPath).data.sequence + 1);
    }

    // Personal records. Reading a missing field is an error, so a function that checks every field
    // and the field count also denies unknown fields.

    function isProfile(fields) {
      return fields.size() == 7
        && isText(fields.email, 320)
        && (fields.display_name == null || isName(fields.display_name))
        && isCurrency(fields.base_currency)
        && fields.month_start_day is int
        && fields.theme in ['system', 'light', 'dark']
        && fields.usage_stats is bool
        && fields.created_at is int;
    }

    function isAccountGroup(fields) {
      return fields.size() == 2 && isName(fields.name) && fields.sort is int;
    }

    function isAccount(fields) {
      return fields.size() == 7
        && (fields.group_id == null || isId(fields.group_id))
        && isName(fields.name)
        && fields.kind in ['bank', 'credit_card', 'investment', 'cash']
        && isCurrency(fields.currency)
        && isDecimal(fields.opening_balance)
        && fields.sort is int
        && fields.archived is bool;
    }

    function isCategory(fields) {
      return fields.size() == 7
        && isName(fields.name)
        && fields.kind in ['expense', 'income']
        && fields.icon.matches('[a-z0-9-]{1,60}')
        && fields.color.matches('[a-z]{1,20}')
        && (fields.parent_id == null || isId(fields.parent_id))
        && fields.sort is int
        && fields.archived is bool;
    }

    function isTransaction(fields) {
      return fields.size() == 20
        && fields.type in ['expense', 'income', 'transfer']
        && isDecimal(fields.amount)
        && isCurrency(fields.currency)
        && isDate(fields.date)
        && isId(fields.account_id)
        && (fields.to_account_id == null || isId(fields.to_account_id))
        && (fields.to_amount == null || isDecimal(fields.to_amount))
        && (fields.category_id == null || isId(fields.category_id))
        && (fields.merchant == null || isName(fields.merchant))
        && (fields.note == null || isText(fields.note, 2000))
        && fields.is_refund is bool
        && (fields.charged_amount == null || isDecimal(fields.charged_amount))
        && (fields.manual_rate == null || isDecimal(fields.manual_rate))
        && (fields.manual_rate_currency == null || isCurrency(fields.manual_rate_currency))
        && (fields.ledger_id == null || isId(fields.ledger_id))
        && (fields.split_weights == null || isSplitWeights(fields.split_weights))
        && fields.source in ['manual', 'voice', 'receipt', 'bill', 'settlement', 'import']
        && (fields.receipt_file == null || isText(fields.receipt_file, 200))
        && (fields.import_id == null || isId(fields.import_id))
        && fields.created_at is int;
    }

    function isBudget(fields) {
      return fields.size() == 5
        && (fields.category_id == null || isId(fields.category_id))
        && fields.month.matches('[0-9]{4}-[0-9]{2}')
        && (fields.limit_amount == null || isDecimal(fields.limit_amount))
        && isCurrency(fields.currency)
        && fields.has_rollover is bool;
    }

    function isBill(fields) {
      return fields.size() == 15
        && isName(fields.name)
        && fields.type in ['expense', 'income']
        && isDecimal(fields.amount)
        && isCurrency(fields.currency)
        && isId(fields.account_id)
        && (fields.category_id == null || isId(fields.category_id))
        && (fields.ledger_id == null || isId(fields.ledger_id))
        && (fields.split_weights == null || isSplitWeights(fields.split_weights))
        && fields.frequency in ['daily', 'weekly', 'monthly', 'yearly']
        && fields.interval is int
        && isDate(fields.first_due)
        && fields.due_day is int
        && (fields.end_date == null || isDate(fields.end_date))
        && (fields.remind_days == null || fields.remind_days is int)
        && fields.active is bool;
    }

    function isBillPayment(fields) {
      return fields.size() == 4
        && isId(fields.bill_id)
        && isDate(fields.due_date)
        && fields.paid_at is int
        && (fields.transaction_id == null || isId(fields.transaction_id));
    }

    function isHolding(fields) {
      return fields.size() == 8
        && isId(fields.account_id)
        && isText(fields.symbol, 20)
        && isText(fields.exchange, 20)
        && (fields.name == null || isName(fields.name))
        && isDecimal(fields.quantity)
        && isDecimal(fields.avg_cost)
        && isCurrency(fields.currency)
        && (fields.manual_price == null || isDecimal(fields.manual_price));
    }

    function isConflict(fields) {
      return fields.size() == 11
        && fields.record_entity.matches('[a-z_]{1,20}')
        && isId(fields.record_id)
        && (fields.losing_change_id == null || isId(fields.losing_change_id))
        && isText(fields.losing_fields, 20000)
        && fields.losing_deleted is bool
        && fields.losing_updated_at is int
        && isName(fields.losing_device_name)
        && isText(fields.winning_fields, 20000)
        && fields.winning_deleted is bool
        && fields.winning_updated_at is int
        && isName(fields.winning_device_name);
    }

    function isPersonalRecord(entity, fields) {
      return (entity == 'transaction' && isTransaction(fields))
        || (entity == 'profile' && isProfile(fields))
        || (entity == 'account_group' && isAccountGroup(fields))
        || (entity == 'account' && isAccount(fields))
        || (entity == 'category' && isCategory(fields))
        || (entity == 'budget' && isBudget(fields))
        || (entity == 'bill' && isBill(fields))
        || (entity == 'bill_payment' && isBillPayment(fields))
        || (entity == 'holding' && isHolding(fields))
        || (entity == 'conflict' && isConflict(fields));
    }

    // Ledger records. A record's ledger and author are those of its path.

    function isActiveMember(ledgerId) {
      return isSignedIn()
        && get(/databases/$(database)/documents/ledgers/$(ledgerId)/members/$(request.auth.uid))
          .data.status == 'active';
    }

    function isLedgerEntry(fields, recordId) {
      return fields.size() == 17
        && fields.transaction_id == recordId
        && isDecimal(fields.amount)
        && isCurrency(fields.currency)
        && isDate(fields.date)
        && fields.is_refund is bool
        && (fields.charged_amount == null || isDecimal(fields.charged_amount))
        && (fields.charged_currency == null || isCurrency(fields.charged_currency))
        && (fields.manual_rate == null || isDecimal(fields.manual_rate))
        && (fields.manual_rate_currency == null || isCurrency(fields.manual_rate_currency))
        && isSplitWeights(fields.split_weights)
        && (fields.merchant == null || isName(fields.merchant))
        && (fields.note == null || isText(fields.note, 2000))
        && (fields.category_name == null || isName(fields.category_name))
        && (fields.category_icon == null || isText(fields.category_icon, 60))
        && (fields.category_color == null || isText(fields.category_color, 20));
    }

    function isSettlement(fields, recordId) {
      return fields.size() == 8
        && fields.settlement_id == recordId
        && isText(fields.from_user, 128)
        && isText(fields.to_user, 128)
        && fields.from_user != fields.to_user
        && fields.author_id in [fields.from_user, fields.to_user]
        && isDecimal(fields.amount)
        && isCurrency(fields.currency)
        && fields.created_at is int;
    }

    function isLedgerRecord(ledgerId, authorId, recordId) {
      let record = request.resource.data;
      return record.fields.ledger_id == ledgerId
        && record.fields.author_id == authorId
        && ((record.entity == 'ledger_entry' && isLedgerEntry(record.fields, recordId))
          || (record.entity == 'settlement' && isSettlement(record.fields, recordId)));
    }

    // Paths

    match /users/{userId} {
      allow get: if isUser(userId);
      allow create, update: if isUser(userId) && isNextHead();

      match /records/{recordId} {
        allow read: if isUser(userId);
        allow create, update: if isUser(userId)
          && isStreamRecord(/databases/$(database)/documents/users/$(userId), recordId)
          && isPersonalRecord(request.resource.data.entity, request.resource.data.fields);
      }
    }

    match /ledgers/{ledgerId} {
      allow get: if isActiveMember(ledgerId);

      match /members/{userId} {
        allow get: if isUser(userId);
        allow read: if isActiveMember(ledgerId);
      }

      match /authors/{authorId} {
        function isAuthor() {
          return request.auth != null && request.auth.uid == authorId && isActiveMember(ledgerId);
        }

        allow read: if isActiveMember(ledgerId);
        allow create, update: if isAuthor() && isNextHead();

        match /records/{recordId} {
          allow read: if isActiveMember(ledgerId);
          allow create, update: if isAuthor()
            && isStreamRecord(
              /databases/$(database)/documents/ledgers/$(ledgerId)/authors/$(authorId), recordId)
            && isLedgerRecord(ledgerId, authorId, recordId);
        }
      }
    }

    match /memberships/{userId} {
      allow get: if isUser(userId);
    }
  }
}
