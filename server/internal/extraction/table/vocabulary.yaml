# Phrases that start a column header, by the role of the column.
headers:
  name: [test, tests, test name, test description, analyte, analytes, investigation, investigations, parameter,
    parameters, component, components, examination, description, biomarker, marker, item, items, assay, analysis,
    measure, measurement, determination, ujian, name, profile, lab test, laboratory test]
  result: [result, results, value, values, your result, your results, your value, your level, your reading, yours,
    observed, observation, test result, test results, patient result, patient value, lab result, reading, readings,
    finding, findings, measured, actual, current, latest, this visit, this year, this time, this screening,
    this report, today, now, present, most recent, new result, in range, out of range, within range,
    outside range, non optimal, abnormal, normal result, si, s i, conv, conventional,
    si unit, si units, s i unit, s i units, conv unit, conv units, conventional unit, conventional units, traditional, keputusan, absolute, abs]
  previous: [previous, prev, prior, last, past, earlier, historical, history, baseline, old, former, preceding]
  unit: [unit, units, uom]
  range: [reference, ref, range, ranges, interval, normal range, normal ranges, normal value, normal values,
    normal limits, normals, bio ref, biological, expected, limits, target, targets, goal, desirable, optimal, ideal,
    healthy, standard, recommended, cut off, cutoff, threshold, borderline, moderate, julat, male, female, men, women,
    lab range, lab reference, in control, latest ref, latest reference, current ref, current reference]
  low: [low, lower, min, minimum, ref low, ref min, reference low, range low, normal low, from]
  high: [high, upper, max, maximum, ref high, ref max, reference high, range high, normal high, to]
  normal: [normal]
  flag: [flag, flags, indicator, status, warn, h l, l h, abn, interpretation, remark, remarks, comment, comments, note, notes,
    assessment, abnormal flag, result flag, result status, category, classification, rating]
  ignored: [lab, site, loc, location, code, test code, loinc, method, methodology, technology, specimen, sample, "no", s no, s n,
    sr no, sl no, change, delta, difference, diff, trend, date, collection date, collected, sample date, time, result date, test date, qty, quantity, price,
    unit price, amount, charge, charges, fee, cost, dose, dosage, cpt, turnaround, tat, tube, percentile, population, median,
    footnote, footnotes]

# Headers of the laboratory's own range, which outranks an optimal range in another column.
standard_range_headers: [reference, ref, standard, lab range, lab reference, bio ref, biological, normal range]

# Labels that stand before a value or a range on the same line or card.
value_labels: [result, results, value, your result, your value, your level, your reading, reading, current, latest,
  observed, measured, you, this year, this visit]
range_labels: [reference, ref, range, interval, normal range, normal value, normal values, reference value,
  reference values, ref value, standard range, healthy range, expected, expected value, target, goal, limits, cut off,
  cutoff, biological, bio]
previous_labels: [previous, previously, prev, prior, last, earlier, baseline, change, up from, down from, from,
  previous result, previous value, last result, last value, prior result, last year, last visit]
status_labels: [in range, out of range, within range, above range, below range, outside range, within normal range,
  above normal range, below normal range, outside normal range, within reference range, above reference range,
  below reference range, outside reference range, above target, below target, on target]
status_words: [normal, abnormal, borderline, increased, raised, elevated, within normal limits]
other_labels: [unit, units, flag, status, indicator, final, above, below, within, outside, abnormal, is,
  was, of, to, and, or, at, calc, calculated, see note, see below, h, l, total, hgb, risk, level, levels, years, yrs]

# Words before or after a number that show it is no result.
non_value_prefixes: [note, page, lab, site, code, "no", id, rm, sgd, rs, usd, stage, type, grade, class, age, aged, tel]
non_value_suffixes: [year, years, yr, yrs, y, month, months, week, weeks, day, days, hour, hours, hr, hrs, am, pm, times]

# Labels of the bands of a reference range. The longest matching phrase decides.
bands:
  acceptable: [normal, optimal, optimum, desirable, ideal, acceptable, satisfactory, sufficient, sufficiency, adequate,
    healthy, good, target, low risk, lower risk, no risk, near optimal, non diabetic, nondiabetic, non diabetes,
    no diabetes, negative, non reactive, nonreactive, adult, adults, non smoker, non smokers, nonsmoker, nonsmokers,
    non pregnant, replete, euthyroid, low desirable, high desirable, immune, protective,
    normal or high, negative risk, in control]
  adverse: [low, high, borderline, elevated, raised, increased, decreased, moderate, intermediate, average, abnormal,
    deficient, deficiency, insufficient, insufficiency, toxic, toxicity, excess, diabetes, diabetic, prediabetes,
    prediabetic, impaired, at risk, high normal, above optimal, sub optimal, suboptimal, undesirable, poor, fair,
    good control, positive, reactive, equivocal, underweight, overweight, obese, stage, mild, severe, critical,
    non immune, not immune, non protective, hypervitaminosis, intoxication, indeterminate, above desirable,
    above normal, below normal, below optimal, non optimal, not optimal, major]
  conditional: [premenopausal, child, children, infant, newborn, paediatric, pediatric, smoker, smokers, pregnant, pregnancy, trimester,
    follicular, luteal, ovulation, ovulatory, midcycle, mid cycle, menopause, menopausal, postmenopausal]

# Words in the label of a band that limit it to an age group.
ages:
  years: [year, years, yr, yrs, y, age, aged]
  adult: [adult, adults]
  child: [child, children, paediatric, pediatric]
  infant: [newborn, newborns, neonate, neonates, infant, infants, cord, days, weeks, months]

# Words of a heading over values that the member should reach.
target_headings: [targets, goals, target values, target levels]

# Words of a heading that state the specimen of the results below it.
sections:
  labels: [specimen, specimen type, sample, sample type]
  stool: [stool, stools, faeces, feces, faecal, fecal]
  urine: [urine, urinalysis, urinary, ufeme, feme, dipstick, microalbumin, microalbuminuria]
  other: [saliva, salivary, blood spot, bloodspot, dried blood, dried urine, csf, cerebrospinal, semen, seminal,
    sputum, pleural fluid, synovial, ascitic, body fluid, hair, rbc elements, erythrocyte elements,
    peritoneal fluid, amniotic, dialysate]
  blood: [serum, plasma, blood, edta, haematology, hematology, haemogram, hemogram, fbc, cbc]
  blood_panels: [differential, biochemistry, lipid, lipids,
    liver, renal, kidney, electrolytes, thyroid, diabetes, diabetic, metabolic, endocrinology, hormone, hormones,
    serology, immunology, hepatitis, tumour, tumor, cancer, cardiac, bone, iron, anaemia, anemia, vitamin, vitamins]

# Words that mark a sentence as advice or reference text rather than a result.
guidance_words: [target, targets, goal, goals, aim, should, may, might, can, if, unless, when, recommend, recommended,
  recommends, guideline, guidelines, threshold, indicates, indicate, indicative, suggests, suggest, defined,
  considered, consider, diagnostic, diagnosis, patients, people, individuals, adults, keep, maintain, every, each,
  example, previous, previously, last, prior, usually, typically, corresponds, equivalent, associated, exceeding,
  exceeds, than, or more, or higher, or above, or less, or lower, or below, between, means, conversion,
  convert, detection limit, e g]
# Words after a value and its unit that make it a threshold.
threshold_suffixes: [or more, or greater, or higher, or above, or less, or lower, or below, and above, and below]
# Words that may be all that a wrapped name leaves on its last line.
name_endings: [ratio, index, b, c, d, i, t]
# Modifiers of some names that, under other names, state the method.
method_modifiers: [direct, indirect, ratio, index, electrophoresis]
method_labels: [method, methodology, technique, calculated, derived, by, sample, specimen, photometry, photometric,
  spectrophotometry, colorimetric, enzymatic, immunoassay, immunoturbidimetry, electrical impedance, flow cytometry,
  hplc, clia, cmia, eclia, elisa, ise]
# Text that stands in for a result that the report does not have.
placeholders: [n a, dnr, tnp, qns, pending, to follow, awaited, in progress, cancelled, canceled, rejected, not done,
  not tested, not performed, not applicable, not available, not calculated, not reported, unable, invalid,
  insufficient sample, insufficient specimen, haemolysed, hemolyzed, clotted, declined]
note_labels: [interpretation, interpretive, note, notes, comment, comments, classification, reference, desirable, optimal]
dose_words: [tablet, tablets, tab, tabs, capsule, capsules, cap, caps, injection, syrup, sachet, daily, nightly, weekly,
  twice, od, bd, tds, om, prn, take, oral, orally, dose]

# Words that mark a line as administrative, so it is never kept as an uninterpreted result.
administrative_words: [name, patient, age, sex, gender, dob, birth, nric, fin, ic, passport, mrn, id, pid, uhid, ur,
  "no", number, ref, tel, telephone, phone, mobile, fax, hp, contact, email, address, blk, block, street, road, avenue,
  jalan, singapore, postal, postcode, ward, bed, room, clinic, hospital, doctor, dr, mr, mrs, ms, mdm, miss, physician,
  page, date, time, collected, received, reported, printed, specimen, sample, accession, account, invoice, receipt,
  bill, order, request, lab, visit, episode, version, note, notes, comment, comments, remarks, source, method,
  interpretation, status, report, subtotal, gst, discount, amount, balance, priority, race, nationality]
