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
      return link.status == 'active' && (kind in ['carePlan']
        || (link.shareMeds == true && kind in ['medication', 'infusion'])
        || (link.shareSymptoms == true && kind in ['symptom']));
    }

    function isSharedWithCaller(uid, kind) {
      return hasAccount() && exists(getHeadPath(uid))
        && isSharedByLink(get(/databases/$(database)/documents/careLinks/$(uid + '_' + request.auth.uid)).data, kind);
    }

    function isValidEnvelope(record) {
      return record.keys().hasOnly(['kind', 'version', 'deleted', 'data', 'stamps', 'seq', 'at'])
        && record.kind in ['profile', 'preferences', 'flareChange', 'foodCheck', 'myFood', 'foodFavourite', 'foodSettings', 'weight', 'weightSettings', 'chatThread', 'chatMessage', 'thoughtRecord', 'breathingSession', 'customAffirmation', 'moodCheckIn', 'safetyPlan', 'mindSettings', 'symptom', 'medication', 'doseLog', 'infusion', 'eim', 'mealPlan', 'report', 'travelGuide', 'restaurant', 'carePlan', 'caregiverProfile', 'cycleNote']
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

    function isValidProfile(data) {
      return data.keys().hasOnly(['displayName', 'diagnosis', 'diagnosisYear', 'dietType', 'sex', 'country', 'gutFactors', 'allergies', 'surgeries', 'doctorName', 'doctorPhone', 'emergencyName', 'emergencyPhone', 'flareStatus', 'disclaimerAcceptedAt', 'heightCm', 'birthYear', 'isPregnant'])
        && isString(data.displayName, 1, 160)
        && data.diagnosis in ['crohns', 'uc', 'unspecified']
        && (!('diagnosisYear' in data) || (isInteger(data.diagnosisYear, 1930, 2100)))
        && data.dietType in ['none', 'lowFodmap', 'lowResidue', 'vegetarian', 'other']
        && data.sex in ['female', 'male', 'other', 'undisclosed']
        && data.country.matches('^[A-Z]{2}$')
        && isList(data.gutFactors, 0, 3) && data.gutFactors.hasOnly(['stricture', 'stoma', 'pouch'])
        && isList(data.allergies, 0, 100) && data.allergies.join('').size() <= 16000
        && isList(data.surgeries, 0, 100) && data.surgeries.join('').size() <= 24000
        && isString(data.doctorName, 0, 160)
        && data.doctorPhone.matches('^$|^[0-9+ ().-]{2,24}[0-9]$')
        && isString(data.emergencyName, 0, 160)
        && data.emergencyPhone.matches('^$|^[0-9+ ().-]{2,24}[0-9]$')
        && data.flareStatus in ['remission', 'mild', 'flare']
        && data.disclaimerAcceptedAt.matches('^[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])T([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9]$')
        && (!('heightCm' in data) || (isNumber(data.heightCm, 100, 250)))
        && (!('birthYear' in data) || (isInteger(data.birthYear, 1900, 2100)))
        && (!('isPregnant' in data) || (data.isPregnant is bool));
    }

    function isValidPreferences(data) {
      return data.keys().hasOnly(['aiConsent', 'weightUnit', 'areDoseRemindersEnabled', 'areDrugNamesOnLockScreen'])
        && (!('aiConsent' in data) || (data.aiConsent in ['granted', 'declined']))
        && (!('weightUnit' in data) || (data.weightUnit in ['kg', 'lb', 'st']))
        && (!('areDoseRemindersEnabled' in data) || (data.areDoseRemindersEnabled is bool))
        && (!('areDrugNamesOnLockScreen' in data) || (data.areDrugNamesOnLockScreen is bool));
    }

    function isValidFlareChange(data) {
      return data.keys().hasOnly(['at', 'flareStatus'])
        && data.at.matches('^[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])T([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9]$')
        && data.flareStatus in ['remission', 'mild', 'flare'];
    }

    function isValidFoodCheck(data) {
      return data.keys().hasOnly(['at', 'query', 'rating', 'reasons', 'tip', 'flareStatusAtCheck', 'source', 'profileHash', 'opinion'])
        && data.at.matches('^[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])T([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9]$')
        && isString(data.query, 1, 1000)
        && data.rating in ['safe', 'caution', 'avoid']
        && isList(data.reasons, 0, 20) && data.reasons.join('').size() <= 16000
        && isString(data.tip, 0, 800)
        && data.flareStatusAtCheck in ['remission', 'mild', 'flare']
        && data.source in ['offlineEstimate', 'ai']
        && (!('profileHash' in data) || (isString(data.profileHash, 0, 128)))
        && (!('opinion' in data) || (data.opinion.keys().hasOnly(['rating', 'reasons', 'tip', 'ingredients'])
        && data.opinion.rating in ['safe', 'caution', 'avoid']
        && isList(data.opinion.reasons, 0, 3) && data.opinion.reasons.join('').size() <= 2400
        && isString(data.opinion.tip, 0, 800)
        && isList(data.opinion.ingredients, 0, 60) && data.opinion.ingredients.join('').size() <= 14400));
    }

    function isValidMyFood(data) {
      return data.keys().hasOnly(['name', 'verdict', 'notedOn', 'flareStatus'])
        && isString(data.name, 1, 1000)
        && data.verdict in ['sitsWell', 'unsure', 'trigger']
        && data.notedOn.matches('^[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])$')
        && data.flareStatus in ['remission', 'mild', 'flare'];
    }

    function isValidFoodFavourite(data) {
      return data.keys().hasOnly(['query'])
        && isString(data.query, 1, 1000);
    }

    function isValidFoodSettings(data) {
      return data.keys().hasOnly(['recheckedStatusKey'])
        && (!('recheckedStatusKey' in data) || (isString(data.recheckedStatusKey, 0, 440)));
    }

    function isValidWeight(data) {
      return data.keys().hasOnly(['at', 'kg', 'enteredValue', 'enteredUnit', 'note', 'isConfirmed'])
        && data.at.matches('^[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])T([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9]$')
        && isNumber(data.kg, 20, 400)
        && isNumber(data.enteredValue, 0, 1000)
        && data.enteredUnit in ['kg', 'lb']
        && (!('note' in data) || (isString(data.note, 0, 4000)))
        && (!('isConfirmed' in data) || (data.isConfirmed is bool));
    }

    function isValidWeightSettings(data) {
      return data.keys().hasOnly(['areNumbersHidden', 'isReminderEnabled', 'reminderWeekday', 'reminderTime', 'agreedRange', 'lossResponse', 'rapidDropResponse'])
        && (!('areNumbersHidden' in data) || (data.areNumbersHidden is bool))
        && (!('isReminderEnabled' in data) || (data.isReminderEnabled is bool))
        && (!('reminderWeekday' in data) || (isInteger(data.reminderWeekday, 0, 6)))
        && (!('reminderTime' in data) || (data.reminderTime.matches('^([01][0-9]|2[0-3]):[0-5][0-9]$')))
        && (!('agreedRange' in data) || (data.agreedRange.keys().hasOnly(['minKg', 'maxKg'])
        && isNumber(data.agreedRange.minKg, 20, 400)
        && isNumber(data.agreedRange.maxKg, 20, 400)))
        && (!('lossResponse' in data) || (data.lossResponse.keys().hasOnly(['at', 'kg', 'answer', 'level', 'lossPercent', 'hasLowBmi'])
        && data.lossResponse.at.matches('^[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])T([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9]$')
        && isNumber(data.lossResponse.kg, 20, 400)
        && data.lossResponse.answer in ['acknowledged', 'planned']
        && data.lossResponse.level in ['routine', 'prompt']
        && isNumber(data.lossResponse.lossPercent, 0, 100)
        && data.lossResponse.hasLowBmi is bool))
        && (!('rapidDropResponse' in data) || (data.rapidDropResponse.keys().hasOnly(['at', 'kg', 'answer'])
        && data.rapidDropResponse.at.matches('^[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])T([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9]$')
        && isNumber(data.rapidDropResponse.kg, 20, 400)
        && data.rapidDropResponse.answer in ['signs', 'noSigns', 'adviceRead']));
    }

    function isValidChatThread(data) {
      return data.keys().hasOnly(['at', 'mode', 'title'])
        && data.at.matches('^[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])T([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9]$')
        && data.mode in ['general', 'reframing']
        && isString(data.title, 1, 240);
    }

    function isValidChatMessage(data) {
      return data.keys().hasOnly(['role', 'text', 'screening', 'at', 'threadId'])
        && data.role in ['user', 'assistant']
        && isString(data.text, 1, 16000)
        && (!('screening' in data) || (data.screening.keys().hasOnly(['concern', 'urgency'])
        && data.screening.concern in ['crisis', 'urgent', 'dosing', 'diagnosis', 'none']
        && (!('urgency' in data.screening) || (data.screening.urgency in ['now', 'today']))))
        && data.at.matches('^[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])T([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9]$')
        && isString(data.threadId, 1, 400);
    }

    function isValidThoughtRecord(data) {
      return data.keys().hasOnly(['at', 'situation', 'feeling', 'strengthBefore', 'thought', 'traps', 'evidenceFor', 'evidenceAgainst', 'balancedThought', 'strengthAfter'])
        && data.at.matches('^[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])T([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9]$')
        && isString(data.situation, 1, 4000)
        && data.feeling in ['anxious', 'sad', 'ashamed', 'angry', 'guilty', 'lonely', 'overwhelmed', 'hopeless']
        && isInteger(data.strengthBefore, 0, 100)
        && isString(data.thought, 1, 4000)
        && isList(data.traps, 0, 12) && data.traps.hasOnly(['allOrNothing', 'catastrophising', 'fortuneTelling', 'mindReading', 'overgeneralising', 'labelling', 'selfBlame', 'otherBlame', 'shoulds', 'emotionalReasoning', 'magnifying', 'minimising'])
        && isString(data.evidenceFor, 0, 4000)
        && isString(data.evidenceAgainst, 0, 4000)
        && isString(data.balancedThought, 1, 4000)
        && isInteger(data.strengthAfter, 0, 100);
    }

    function isValidBreathingSession(data) {
      return data.keys().hasOnly(['at', 'exercise', 'durationSeconds', 'calmBefore', 'calmAfter'])
        && data.at.matches('^[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])T([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9]$')
        && data.exercise in ['belly', 'box', 'fourSevenEight', 'custom', 'urgency']
        && isInteger(data.durationSeconds, 1, 600)
        && (!('calmBefore' in data) || (isInteger(data.calmBefore, 1, 5)))
        && (!('calmAfter' in data) || (isInteger(data.calmAfter, 1, 5)));
    }

    function isValidCustomAffirmation(data) {
      return data.keys().hasOnly(['text'])
        && isString(data.text, 1, 480);
    }

    function isValidMoodCheckIn(data) {
      return data.keys().hasOnly(['at', 'mood', 'flareStatus'])
        && data.at.matches('^[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])T([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9]$')
        && data.mood in ['good', 'tired', 'anxious', 'low', 'ashamed', 'unsafe']
        && data.flareStatus in ['remission', 'mild', 'flare'];
    }

    function isValidSafetyPlan(data) {
      return data.keys().hasOnly(['warningSigns', 'ownStrategies', 'distractions', 'supporters', 'professionals', 'saferSurroundings'])
        && (!('warningSigns' in data) || (isString(data.warningSigns, 0, 4000)))
        && (!('ownStrategies' in data) || (isString(data.ownStrategies, 0, 4000)))
        && (!('distractions' in data) || (isString(data.distractions, 0, 4000)))
        && (!('supporters' in data) || (isList(data.supporters, 0, 5)))
        && (!('professionals' in data) || (isList(data.professionals, 0, 5)))
        && (!('saferSurroundings' in data) || (isString(data.saferSurroundings, 0, 4000)));
    }

    function isValidMindSettings(data) {
      return data.keys().hasOnly(['breathingExercise', 'breathingMinutes', 'customPattern', 'isEasingEnabled', 'areHapticsEnabled', 'affirmationReminderTime', 'favouriteAffirmationIds', 'hiddenAffirmationIds', 'pinnedThoughtIds'])
        && (!('breathingExercise' in data) || (data.breathingExercise in ['belly', 'box', 'fourSevenEight', 'custom', 'urgency']))
        && (!('breathingMinutes' in data) || (isInteger(data.breathingMinutes, 1, 10)))
        && (!('customPattern' in data) || (data.customPattern.keys().hasOnly(['inhale', 'holdFull', 'exhale', 'holdEmpty'])
        && isInteger(data.customPattern.inhale, 2, 10)
        && isInteger(data.customPattern.holdFull, 0, 10)
        && isInteger(data.customPattern.exhale, 2, 12)
        && isInteger(data.customPattern.holdEmpty, 0, 10)))
        && (!('isEasingEnabled' in data) || (data.isEasingEnabled is bool))
        && (!('areHapticsEnabled' in data) || (data.areHapticsEnabled is bool))
        && (!('affirmationReminderTime' in data) || (data.affirmationReminderTime.matches('^([01][0-9]|2[0-3]):[0-5][0-9]$')))
        && (!('favouriteAffirmationIds' in data) || (isList(data.favouriteAffirmationIds, 0, 300) && data.favouriteAffirmationIds.join('').size() <= 120000))
        && (!('hiddenAffirmationIds' in data) || (isList(data.hiddenAffirmationIds, 0, 300) && data.hiddenAffirmationIds.join('').size() <= 120000))
        && (!('pinnedThoughtIds' in data) || (isList(data.pinnedThoughtIds, 0, 300) && data.pinnedThoughtIds.join('').size() <= 120000));
    }

    function isValidSymptom(data) {
      return data.keys().hasOnly(['at', 'stoolCount', 'bristol', 'pain', 'blood', 'urgency', 'fatigue', 'note'])
        && data.at.matches('^[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])T([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9]$')
        && isInteger(data.stoolCount, 0, 40)
        && (!('bristol' in data) || (isInteger(data.bristol, 1, 7)))
        && isInteger(data.pain, 0, 10)
        && data.blood is bool
        && isInteger(data.urgency, 0, 10)
        && isInteger(data.fatigue, 0, 10)
        && isString(data.note, 0, 4000);
    }

    function isValidMedication(data) {
      return data.keys().hasOnly(['name', 'registryId', 'dose', 'times', 'schedule', 'doseSteps', 'active', 'startDate', 'endDate', 'trackedFrom', 'history'])
        && isString(data.name, 1, 240)
        && (!('registryId' in data) || (isString(data.registryId, 0, 120)))
        && isString(data.dose, 0, 160)
        && isList(data.times, 0, 12)
        && data.schedule.keys().hasOnly(['type', 'weekdays', 'intervalDays', 'anchorDate'])
        && data.schedule.type in ['daily', 'weekdays', 'interval', 'asNeeded']
        && (!('weekdays' in data.schedule) || (isList(data.schedule.weekdays, 0, 7)))
        && (!('intervalDays' in data.schedule) || (isInteger(data.schedule.intervalDays, 1, 366)))
        && (!('anchorDate' in data.schedule) || (data.schedule.anchorDate.matches('^[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])$')))
        && isList(data.doseSteps, 0, 40)
        && data.active is bool
        && data.startDate.matches('^[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])$')
        && (!('endDate' in data) || (data.endDate.matches('^[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])$')))
        && (!('trackedFrom' in data) || (data.trackedFrom.matches('^[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])T([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9]$')))
        && isList(data.history, 0, 500);
    }

    function isValidDoseLog(data) {
      return data.keys().hasOnly(['at', 'medicationId', 'status', 'loggedAt', 'dose'])
        && data.at.matches('^[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])T([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9]$')
        && isString(data.medicationId, 1, 400)
        && data.status in ['taken', 'skipped']
        && data.loggedAt.matches('^[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])T([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9]$')
        && (!('dose' in data) || (isString(data.dose, 0, 160)));
    }

    function isValidInfusion(data) {
      return data.keys().hasOnly(['at', 'site', 'note', 'drug', 'drugStoppedOn', 'reminderSet'])
        && data.at.matches('^[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])T([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9]$')
        && isString(data.site, 0, 240)
        && isString(data.note, 0, 4000)
        && isString(data.drug, 0, 240)
        && (!('drugStoppedOn' in data) || (data.drugStoppedOn.matches('^[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])$')))
        && data.reminderSet is bool;
    }

    function isValidEim(data) {
      return data.keys().hasOnly(['at', 'area', 'severity', 'note', 'photoKey'])
        && data.at.matches('^[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])T([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9]$')
        && data.area in ['joints', 'skin', 'eyes', 'mouth', 'liver', 'other']
        && isInteger(data.severity, 0, 10)
        && isString(data.note, 0, 4000)
        && (!('photoKey' in data) || (isString(data.photoKey, 0, 400)));
    }

    function isValidMealPlan(data) {
      return data.keys().hasOnly(['at', 'likedFoods', 'days', 'content'])
        && data.at.matches('^[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])T([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9]$')
        && isList(data.likedFoods, 1, 40) && data.likedFoods.join('').size() <= 6400
        && isInteger(data.days, 1, 7)
        && isList(data.content, 0, 7);
    }

    function isValidReport(data) {
      return data.keys().hasOnly(['at', 'title', 'fileKey', 'mimeType', 'sizeBytes', 'extractedText', 'explanation', 'status', 'failure'])
        && data.at.matches('^[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])T([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9]$')
        && isString(data.title, 1, 160)
        && isString(data.fileKey, 1, 400)
        && data.mimeType in ['application/pdf', 'image/jpeg', 'image/png']
        && isInteger(data.sizeBytes, 0, 15728640)
        && isString(data.extractedText, 0, 100000)
        && (!('explanation' in data) || (data.explanation.keys().hasOnly(['tested', 'meanings', 'findings', 'questions'])
        && isList(data.explanation.tested, 0, 30) && data.explanation.tested.join('').size() <= 36000
        && isList(data.explanation.meanings, 0, 60)
        && isList(data.explanation.findings, 0, 30) && data.explanation.findings.join('').size() <= 36000
        && isList(data.explanation.questions, 0, 30) && data.explanation.questions.join('').size() <= 36000))
        && data.status in ['reading', 'review', 'explaining', 'ready', 'failed']
        && (!('failure' in data) || (isString(data.failure, 0, 600)));
    }

    function isValidTravelGuide(data) {
      return data.keys().hasOnly(['at', 'destination', 'startDate', 'endDate', 'content'])
        && data.at.matches('^[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])T([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9]$')
        && isString(data.destination, 1, 240)
        && data.startDate.matches('^[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])$')
        && data.endDate.matches('^[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])$')
        && data.content.keys().hasOnly(['bathroomAccess', 'foodRisks', 'medicationCarrying', 'insuranceChecklist'])
        && isList(data.content.bathroomAccess, 0, 30) && data.content.bathroomAccess.join('').size() <= 36000
        && isList(data.content.foodRisks, 0, 30) && data.content.foodRisks.join('').size() <= 36000
        && isList(data.content.medicationCarrying, 0, 30) && data.content.medicationCarrying.join('').size() <= 36000
        && isList(data.content.insuranceChecklist, 0, 30) && data.content.insuranceChecklist.join('').size() <= 36000;
    }

    function isValidRestaurant(data) {
      return data.keys().hasOnly(['name', 'city', 'rating', 'note'])
        && isString(data.name, 1, 240)
        && isString(data.city, 0, 240)
        && (!('rating' in data) || (isInteger(data.rating, 1, 5)))
        && isString(data.note, 0, 4000);
    }

    function isValidCarePlan(data) {
      return data.keys().hasOnly(['text', 'updatedAt'])
        && isString(data.text, 0, 20000)
        && data.updatedAt.matches('^[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])T([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9]$');
    }

    function isValidCaregiverProfile(data) {
      return data.keys().hasOnly(['country', 'disclaimerAcceptedAt'])
        && data.country.matches('^[A-Z]{2}$')
        && data.disclaimerAcceptedAt.matches('^[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])T([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9]$');
    }

    function isValidCycleNote(data) {
      return data.keys().hasOnly(['at', 'phase', 'note'])
        && data.at.matches('^[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])T([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9]$')
        && data.phase in ['before', 'during', 'between', 'unsure']
        && isString(data.note, 1, 4000);
    }

    function isValidData(kind, data) {
      return (kind == 'profile' && isValidProfile(data))
        || (kind == 'preferences' && isValidPreferences(data))
        || (kind == 'flareChange' && isValidFlareChange(data))
        || (kind == 'foodCheck' && isValidFoodCheck(data))
        || (kind == 'myFood' && isValidMyFood(data))
        || (kind == 'foodFavourite' && isValidFoodFavourite(data))
        || (kind == 'foodSettings' && isValidFoodSettings(data))
        || (kind == 'weight' && isValidWeight(data))
        || (kind == 'weightSettings' && isValidWeightSettings(data))
        || (kind == 'chatThread' && isValidChatThread(data))
        || (kind == 'chatMessage' && isValidChatMessage(data))
        || (kind == 'thoughtRecord' && isValidThoughtRecord(data))
        || (kind == 'breathingSession' && isValidBreathingSession(data))
        || (kind == 'customAffirmation' && isValidCustomAffirmation(data))
        || (kind == 'moodCheckIn' && isValidMoodCheckIn(data))
        || (kind == 'safetyPlan' && isValidSafetyPlan(data))
        || (kind == 'mindSettings' && isValidMindSettings(data))
        || (kind == 'symptom' && isValidSymptom(data))
        || (kind == 'medication' && isValidMedication(data))
        || (kind == 'doseLog' && isValidDoseLog(data))
        || (kind == 'infusion' && isValidInfusion(data))
        || (kind == 'eim' && isValidEim(data))
        || (kind == 'mealPlan' && isValidMealPlan(data))
        || (kind == 'report' && isValidReport(data))
        || (kind == 'travelGuide' && isValidTravelGuide(data))
        || (kind == 'restaurant' && isValidRestaurant(data))
        || (kind == 'carePlan' && isValidCarePlan(data))
        || (kind == 'caregiverProfile' && isValidCaregiverProfile(data))
        || (kind == 'cycleNote' && isValidCycleNote(data));
    }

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
