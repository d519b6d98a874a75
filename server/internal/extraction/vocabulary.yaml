# Blood tests that are also measured in urine under the same name and unit.
also_measured_in_urine: [sodium, potassium, chloride, calcium, phosphate, magnesium, urea, urea_nitrogen, uric_acid,
  cortisol, amylase, total_protein, beta_hcg]

# Names of urine tests that other examinations use too.
generic_urine_names: [colour, color, appearance, clarity, ph, reaction, blood, bacteria, organisms, mucus, yeast]

# Words that describe cells on a blood film and that urine tests use too.
blood_film_remarks: [normal, within normal limits, abnormal, increased, raised]

# The biomarker that a code becomes when the report states that the specimen was taken fasting.
fasting_codes:
  glucose: glucose_fasting
non_fasting_words: [random, r, rbs, rbg, casual, non, post, postprandial, pp, ppbs]

# Words of documents that name tests without reporting results.
non_report_words: [invoice, tax invoice, receipt, bill, billing, amount due, amount payable, balance due, subtotal,
  sub total, gst, charges, payment, payments, paid, unit price, price, qty, cashier, medisave, quotation, prescription, rx,
  dispense, dispensed, pharmacy, pharmacist, refill, refills, tablet, tablets, capsule, capsules, leaflet, brochure,
  side effects, what is, learn more, find out more, book now, promotion, request form, requisition form,
  medical certificate, unfit for, appointment, nutrition, servings, kcal, ingredients, tariff, fee, fees, test menu,
  tests required, turnaround]

# Words of a table of results.
report_words: [reference, ref range, result, results, units, analyte, investigation, specimen, laboratory, pathology]
