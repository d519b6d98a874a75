# Catalogue aliases that are everyday words in a question.
ignored_aliases:
  - appearance
  - average blood glucose
  - average glucose
  - blood
  - cast
  - clarity
  - color
  - colour
  - fit
  - got
  - gpt
  - ig
  - k
  - mg
  - mon
  - organisms
  - reaction
  - saturation
  - sg
  - wt

# Lay terms. The longest match wins. Results are listed in the order of biomarkers, panel and
# related_biomarkers. organ_words selects the written reports that belong beside them.
subjects:
  # These phrases name nothing, although they contain a name.
  - match:
      - next|what step
      - step .. take to
      - =steps to
      - sleep mode
      - EXCLUSION WORD
      - EXCLUSION my|the WORD
      - walk me|us
      - last night
      - =run in|through|me
      - lose|losing|gain|gaining weight
      - weight loss|gain
      - eat|cut|drink|avoid|less|more sugar|protein|salt|iron|liver

  # In the name of a scan, an organ does not stand for its blood tests.
  - match: [liver|kidney|thyroid|heart|prostate ultrasound]
    terms: [ultrasound]

  - match: [cholesterol|chol|lipid|kolesterol, blood fat, lipid|cholesterol panel|profile]
    biomarkers: [ldl_cholesterol, total_cholesterol, hdl_cholesterol, triglycerides]
    panel: lipids
  - match: [bad cholesterol|chol|one|fat, low density]
    biomarkers: [ldl_cholesterol]
  - match: [good cholesterol|chol|one|fat, high density]
    biomarkers: [hdl_cholesterol]
  - match: [the|and total $, tot|totl|overall chol|cholesterol]
    biomarkers: [total_cholesterol]
  - match: [sugar|glucose, blood sugar|glucose]
    biomarkers: [glucose_fasting, glucose, hba1c]
  - match: [=fasting sugar, morning sugar|glucose]
    biomarkers: [glucose_fasting]
  - match: [diabetes|diabetic|prediabetes|metabolic, sugar|glucose control]
    biomarkers: [hba1c, glucose_fasting]
    panel: glucose
  - match:
      - long term|run sugar|glucose
      - long term|run blood sugar|glucose
      - 3|three month .. sugar|glucose
      - hb a1c
    biomarkers: [hba1c]
  - match: [kidney|renal|rft|kft, kidney|renal function|panel|profile]
    biomarkers: [creatinine, egfr]
    panel: kidney
    related_biomarkers: [urine_protein, urine_blood]
    organ_words: [kidney, kidneys, renal, hydronephrosis]
  - match: [creatine]
    biomarkers: [creatinine]
  - match: [gout]
    biomarkers: [uric_acid]
  - match: [liver|hepatic|lft|lfts|transaminase, liver function|enzyme|panel|profile, fatty liver]
    biomarkers: [alt, ast, ggt]
    panel: liver
    related_biomarkers: [hbsag, anti_hcv]
    organ_words: [liver, hepatic, steatosis, hepatomegaly, cirrhosis]
  - match: [thyroid|tft, thyroid function|hormone|panel|profile]
    panel: thyroid
    organ_words: [thyroid, goitre]
  - match: [fbc|cbc, blood count|cell, full|complete blood count]
    biomarkers: [haemoglobin, white_cell_count, platelet_count]
    panel: full_blood_count
  - match: [anaemia|anemia|anaemic|anemic]
    biomarkers: [haemoglobin, ferritin, mcv, vitamin_b12]
  - match: [red cell, red blood cell]
    biomarkers: [red_cell_count, haemoglobin]
  - match: [white cell|count, white blood cell, immune system|cell]
    biomarkers: [white_cell_count]
  - match: [iron, iron store|study|panel]
    biomarkers: [iron, ferritin]
    panel: iron
  - match: [=vitamins, vitamin level|result]
    panel: vitamins
  - match: [vit|vitamin d|d3, vitd]
    biomarkers: [vitamin_d_25_oh]
  - match: [vit b12]
    biomarkers: [vitamin_b12]
  - match: [electrolyte|mineral, blood|body salt, salt level]
    panel: electrolytes
  - match: [bone, bone health|profile]
    biomarkers: [calcium, vitamin_d_25_oh]
    panel: bone
  - match: [inflammation|inflammatory]
    panel: inflammation
  - match: [crp, c reactive protein]
    biomarkers: [crp, hs_crp]
  - match: [heart|cardiac|cardiovascular|artery, heart health|disease|attack]
    biomarkers: [ldl_cholesterol, hdl_cholesterol, systolic_blood_pressure, triglycerides, hs_crp]
    panel: cardiac
    organ_words: [heart, cardiac, coronary, cardiomegaly, ecg]
  - match: [troponin]
    biomarkers: [hs_troponin_i, hs_troponin_t]
  - match: [hormone]
    panel: hormones
  - match: [oestrogen|estrogen]
    biomarkers: [oestradiol]
  - match: [stress hormone]
    biomarkers: [cortisol]
  - match: [tumour|tumor|cancer marker|screening]
    panel: tumour_markers
  - match: [prostate]
    biomarkers: [psa_total, psa_free]
    organ_words: [prostate, prostatic, prostatomegaly]
  - match: [pancreas|pancreatic]
    biomarkers: [amylase, lipase]
    organ_words: [pancreas, pancreatic]
  - match: [hepatitis|hep]
    panel: hepatitis_serology
  - match: [hepatitis|hep b, hbv]
    biomarkers: [hbsag, anti_hbs, anti_hbc_total, hbeag]
  - match: [hepatitis|hep a]
    biomarkers: [anti_hav_igg, anti_hav_total]
  - match: [hepatitis|hep c, hcv]
    biomarkers: [anti_hcv]
  - match: [urine|urinalysis|pee|ufeme]
    panel: urinalysis
  - match: [stool|poo|poop, fit test|kit]
    panel: stool
  - match: [bp|hypertension|pressure, blood pressure]
    biomarkers: [systolic_blood_pressure, diastolic_blood_pressure]
  - match: [=vitals, vital sign]
    panel: vitals
  - match: [oxygen, blood oxygen]
    biomarkers: [oxygen_saturation]
  - match: [weigh|heavy|heavier]
    biomarkers: [weight]
  - match: [overweight|underweight|obese]
    biomarkers: [bmi, weight]
  - match: [tall]
    biomarkers: [height]

  # Medicines stand for the results that are worth bringing to the clinician who prescribes them.
  - match: [statin|atorvastatin|simvastatin|rosuvastatin|lipitor|crestor|ezetimibe]
    biomarkers: [ldl_cholesterol, total_cholesterol]
  - match: [metformin|glipizide|gliclazide|ozempic|jardiance]
    biomarkers: [hba1c, glucose_fasting]
  - match: [levothyroxine|euthyrox|carbimazole]
    biomarkers: [tsh, free_t4]
  - match: [amlodipine|losartan|lisinopril]
    biomarkers: [systolic_blood_pressure, diastolic_blood_pressure]
  - match: [allopurinol]
    biomarkers: [uric_acid]

  - match:
      - sleep
      - sleep duration|time|hour|length|quality
      - hour|time asleep|sleep
      - hour .. a|per|each night
      - shut eye
      - night this|last|in|of
    metrics: [sleep_minutes]
  - match:
      - bedtime
      - bed time
      - sleep onset|timing|schedule
      - go|went|get|got to bed|sleep
      - fall|fell asleep
      - sleep|bed late|later|early|earlier
      - late|early night
      - stay up
      - doze|nod|drift off
      - turn in
      - knock out
      - time i sleep
      - time do|did|am|have i .. sleep|bed
    metrics: [sleep_onset_time]
  - match: [rhr, resting heart|hr|pulse|heartrate|heartbeat|bpm, resting heart|pulse rate]
    metrics: [resting_hr]
  - match: [pulse|heartrate|heartbeat|hr|bpm, heart|pulse rate|beat]
    metrics: [resting_hr]
    biomarkers: [pulse_rate]
  - match: [hrv|variability, heart rate variability]
    metrics: [hrv_ms]
  - match: [step|walk|stepcount, step count]
    metrics: [steps]
  - match:
      - active|activity|exercise|workout|gym|cardio|jog|=running|sedentary
      - active|exercise|activity minute|min|time
      - work out
      - =moving enough|more|less
    metrics: [active_minutes]
