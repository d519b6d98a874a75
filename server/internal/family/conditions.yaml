# Links a relative's condition to the biomarkers that are commonly looked at alongside it, the most
# closely related first. The longest alias found in a member's text wins, so "high blood sugar" is
# not read as "high blood". A condition without biomarkers is only a suggestion.
conditions:
  - name: Diabetes
    sentence_name: diabetes
    aliases: [type 2 diabetes, type 1 diabetes, diabetic, prediabetes, prediabetic, gestational diabetes,
      T2DM, T1DM, T2D, T1D, DM, DM2, GDM, NIDDM, high blood sugar, high sugar, high blood glucose,
      kencing manis, 糖尿病]
    biomarkers: [hba1c, glucose_fasting, glucose_ogtt_2h, glucose]
    source:
      title: Diabetes Tests
      publisher: &medlineplus MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/diabetes-tests/
  - name: High blood pressure
    sentence_name: high blood pressure
    aliases: [hypertension, hypertensive, high blood, blood pressure, high BP, BP, HBP, HTN, darah tinggi, 高血压]
    biomarkers: [systolic_blood_pressure, diastolic_blood_pressure]
    source:
      title: Measuring Blood Pressure
      publisher: *medlineplus
      url: https://medlineplus.gov/lab-tests/measuring-blood-pressure/
  - name: High cholesterol
    sentence_name: high cholesterol
    aliases: [cholesterol, high blood cholesterol, high blood lipids, high blood fats, high lipids, high LDL,
      triglycerides, hyperlipidaemia, dyslipidaemia, hypercholesterolaemia, HLD, 高胆固醇]
    biomarkers: [ldl_cholesterol, non_hdl_cholesterol, total_cholesterol, apolipoprotein_b, triglycerides,
      hdl_cholesterol, cholesterol_hdl_ratio]
    source: &cholesterol
      title: Cholesterol Levels
      publisher: *medlineplus
      url: https://medlineplus.gov/lab-tests/cholesterol-levels/
  - name: Heart disease
    sentence_name: heart disease
    aliases: [heart attack, heart problem, heart condition, heart trouble, heart bypass, heart stent,
      coronary, angina, angioplasty, myocardial infarction, blocked artery, blocked arteries,
      atherosclerosis, cardiovascular disease, cardiac disease, IHD, CAD, CHD, CVD, MI, AMI, CABG,
      sakit jantung, 心脏病]
    biomarkers: [ldl_cholesterol, non_hdl_cholesterol, total_cholesterol, apolipoprotein_b,
      lipoprotein_a_molar, lipoprotein_a_mass, hdl_cholesterol, triglycerides, cholesterol_hdl_ratio,
      systolic_blood_pressure, diastolic_blood_pressure]
    source: *cholesterol
  - name: Stroke
    sentence_name: stroke
    aliases: [mini stroke, TIA, CVA, transient ischaemic attack, 中风]
    biomarkers: [systolic_blood_pressure, diastolic_blood_pressure, ldl_cholesterol, total_cholesterol]
    source:
      title: Stroke risk factors
      publisher: US CDC
      url: https://www.cdc.gov/stroke/risk-factors/index.html
  - name: Kidney disease
    sentence_name: kidney disease
    aliases: [kidney failure, kidney problem, kidney transplant, polycystic kidney, renal disease,
      renal failure, dialysis, CKD, ESRD, ESRF, 肾病]
    biomarkers: [egfr, creatinine, urine_albumin_creatinine_ratio, urine_albumin, urine_protein, cystatin_c]
    source:
      title: Chronic Kidney Disease
      publisher: *medlineplus
      url: https://medlineplus.gov/chronickidneydisease.html
  - name: Thyroid disease
    sentence_name: thyroid disease
    aliases: [thyroid, hypothyroid, hyperthyroid, hypothyroidism, hyperthyroidism, thyroiditis, Graves,
      Hashimoto, goitre, goiter]
    biomarkers: [tsh, free_t4, free_t3, tpo_antibody]
    source:
      title: TSH (Thyroid-stimulating hormone) Test
      publisher: *medlineplus
      url: https://medlineplus.gov/lab-tests/tsh-thyroid-stimulating-hormone-test/
  - name: Liver disease
    sentence_name: liver disease
    aliases: [fatty liver, liver failure, liver problem, cirrhosis, NAFLD, MASLD, NASH]
    biomarkers: [alt, ast, ggt, alkaline_phosphatase, bilirubin_total]
    source:
      title: Liver Function Tests
      publisher: *medlineplus
      url: https://medlineplus.gov/lab-tests/liver-function-tests/
  - name: Hepatitis B
    sentence_name: hepatitis B
    aliases: [hep B, HBV]
    biomarkers: [hbsag, anti_hbs, anti_hbc_total]
    source:
      title: Hepatitis Testing
      publisher: *medlineplus
      url: https://medlineplus.gov/lab-tests/hepatitis-testing/
  - name: Gout
    sentence_name: gout
    aliases: [uric acid, gouty arthritis, 痛风]
    biomarkers: [uric_acid]
    source:
      title: Uric Acid Test
      publisher: *medlineplus
      url: https://medlineplus.gov/lab-tests/uric-acid-test/
  - name: Thalassaemia
    sentence_name: thalassaemia
    aliases: [thal minor, thal major, thal trait, alpha thal, beta thal]
    biomarkers: [mcv, mch, haemoglobin]
    source:
      title: Thalassemia
      publisher: *medlineplus
      url: https://medlineplus.gov/thalassemia.html
  - name: Anaemia
    sentence_name: anaemia
    aliases: [anaemic, low haemoglobin]
    biomarkers: [haemoglobin, haematocrit, mcv]
    source:
      title: Hemoglobin Test
      publisher: *medlineplus
      url: https://medlineplus.gov/lab-tests/hemoglobin-test/
  - name: Iron overload
    sentence_name: iron overload
    aliases: [haemochromatosis]
    biomarkers: [ferritin, transferrin_saturation, iron]
    source:
      title: Iron Tests
      publisher: *medlineplus
      url: https://medlineplus.gov/lab-tests/iron-tests/
  - name: Osteoporosis
    sentence_name: osteoporosis
    aliases: [osteopenia, low bone density]
    biomarkers: [vitamin_d_25_oh]
    source:
      title: Vitamin D Test
      publisher: *medlineplus
      url: https://medlineplus.gov/lab-tests/vitamin-d-test/
  - name: Colorectal cancer
    sentence_name: colorectal cancer
    aliases: [colon cancer, bowel cancer, rectal cancer]
    biomarkers: [faecal_occult_blood]
    source:
      title: Fecal Occult Blood Test (FOBT)
      publisher: *medlineplus
      url: https://medlineplus.gov/lab-tests/fecal-occult-blood-test-fobt/
  # Tumour markers are linked to no cancer, since a link would suggest that they rule it in or out.
  - { name: Breast cancer, sentence_name: breast cancer }
  - { name: Prostate cancer, sentence_name: prostate cancer }
  - { name: Lung cancer, sentence_name: lung cancer }
  - { name: Liver cancer, sentence_name: liver cancer }
  - { name: Ovarian cancer, sentence_name: ovarian cancer }
  - { name: Stomach cancer, sentence_name: stomach cancer, aliases: [gastric cancer] }
  - { name: Nose cancer, sentence_name: nose cancer, aliases: [nasopharyngeal cancer, NPC] }
  - { name: Thyroid cancer, sentence_name: thyroid cancer }
  - { name: Asthma, sentence_name: asthma }
  - { name: Dementia, sentence_name: dementia, aliases: [Alzheimer] }
  - { name: Depression, sentence_name: depression }
  - { name: Glaucoma, sentence_name: glaucoma }

# Phrases that contain an alias but name something else.
unrelated_phrases: [heat stroke, sun stroke, diabetes insipidus, low blood pressure, low BP, low cholesterol,
  pulmonary hypertension, portal hypertension, ocular hypertension, high blood calcium, high blood count,
  congenital heart disease, rheumatic heart disease]
