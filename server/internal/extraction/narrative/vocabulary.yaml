# Headings, by the kind of section that they start.
headings:
  impression: [impression, impressions, conclusion, conclusions, opinion, summary, overall impression, final impression,
    clinical impression, radiological impression, overall summary, summary of findings, summary of results, assessment,
    overall assessment, doctor s summary, doctor s comments, doctor s comment, doctor s remarks, physician s comments,
    clinical notes impression, impression and recommendation, impression and recommendations, impression recommendation,
    summary and recommendations, conclusion and recommendations, findings and impression, findings impression,
    executive summary, key findings, final diagnosis]
  follow_up: [recommendation, recommendations, advice, advised, follow up, follow up plan, plan, next steps, suggestion,
    suggestions, action plan, doctor s advice, doctor s recommendations, our recommendations, recommended follow up,
    management]
  findings: [findings, finding, observations, report, radiology report, imaging findings, examination findings,
    physical examination, description, result, results]
  comment: [comment, comments, remarks, interpretation]
  other: [history, clinical history, clinical information, clinical details, clinical notes, clinical indication,
    clinical data, medical history, family history, social history, indication, indications, reason for exam,
    reason for study, technique, protocol, procedure, comparison, comparisons, contrast, exam, examination, study,
    medications, allergies, note, notes, disclaimer, reference, references, source, important instructions]

# Words that name an imaging or other instrumental examination.
modalities: [x ray, xray, xr, cxr, radiograph, radiographs, radiography, radiology, radiologist, imaging, ultrasound,
  ultrasonography, sonography, sonogram, usg, doppler, ct, mri, mra, pet, mammogram, mammography, dexa, dxa,
  bone mineral density, densitometry, echocardiogram, echocardiography, ecg, ekg, electrocardiogram, treadmill,
  spirometry, audiometry, endoscopy, gastroscopy, colonoscopy, fibroscan, angiogram, angiography, retinal, pap smear,
  cytology, histopathology, biopsy]

examination_labels: [exam, examination, study, procedure]

# Words that show that a text is about a person's examination.
clinical_words: [liver, kidney, kidneys, renal, hepatic, gallbladder, pancreas, spleen, lung, lungs, pleural, heart,
  cardiac, aorta, thyroid, breast, breasts, uterus, ovary, ovaries, prostate, bladder, bowel, colon, stomach, brain,
  spine, disc, vertebral, bone, bones, joint, ligament, meniscus, tendon, fracture, lesion, lesions, nodule, nodules,
  cyst, effusion, consolidation, stenosis, unremarkable, abnormality, abnormalities, sinus rhythm, blood pressure,
  cholesterol, glucose, blood sugar, bmi, anaemia, diabetes, malignancy, benign, osteopenia, osteoporosis, polyp,
  mucosa, abdomen, chest, artery, coronary, overweight, blood test, blood tests]
finding_words: [normal, abnormal, seen, noted, detected, demonstrated, identified, measures, negative]

follow_up_words: [recommend, recommended, recommends, advise, advised, advisable, suggest, suggested, follow up, followup,
  repeat, recheck, refer, referral, referred, consult, consultation, further evaluation, further assessment,
  further investigation, further imaging, clinical correlation, correlate clinically, surveillance, review in,
  further action, should be considered, consider, please see, see your doctor]
# Uses of those words that ask for nothing.
non_follow_up_phrases: [no follow up, no further, no additional, no routine follow up, no imaging follow up, no need,
  not recommended, not required, not needed, not necessary, not indicated, does not require, do not require,
  to suggest, findings suggest, features suggest, appearances suggest, may suggest, which suggest, follow up examination,
  follow up study]

# Phrases that start a signature or a footer, which ends a section.
closings: [dr, reported by, verified by, approved by, signed by, signed, electronically, dictated, transcribed,
  report approved, authorised by, authorized by, finalised by, reviewed by, read by, radiologist, consultant,
  end of report, this report, this is a computer, computer generated, thank you, thanks, yours sincerely,
  yours faithfully, sincerely, regards, kind regards, best regards]
signature_words: [radiologist, pathologist, sonographer, mbbs, frcr, md]
# Labels of the patient and request fields that pages repeat.
field_labels: [name, patient, patient name, patient id, nric, nric fin, fin, ic, ic no, id, mrn, dob, d o b, date of birth,
  age, sex, gender, address, tel, phone, mobile, fax, email, accession, accession no, lab no, ref, referred by,
  referring doctor, physician, doctor, date, exam date, report date, collected, received, reported, printed, page]
abbreviations: [dr, mr, mrs, ms, mdm, approx, vs, "no", e g, i e, cf, fig, st]
