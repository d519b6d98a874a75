# Labels of dates, by meaning.
birth: [dob, d o b, birth, birthdate, birthday, born, lahir, d0b]
unrelated: [effective, next, due, expiry, expires, valid, until, previous, prior, last, comparison, compared, lmp,
  since, appointment, revised, revision, rev, version, updated, follow up, review, admission, admitted]
collection: [collected, collection, coll, drawn, sampled, sampling, taken, obtained, specimen date, sample date,
  date of sample, date of specimen, diambil]
examination: [exam, examination, examined, study, scan, screening, screened, visit, performed, test date, date of test,
  tested, service, procedure, assessment, check up, checkup, done]
receipt: [received, receipt, registered, registration, accessioned, rcvd, diterima]
request: [requested, request date, ordered, order date, referred]
report: [reported, report date, date of report, result date, resulted, issued, released, verified, authorised,
  authorized, validated, approved, completed, signed, finalised, finalized]
print: [printed, print, generated, created, downloaded, exported, accessed]
generic: [date, dated, tarikh]
