# Words from a doctor's examination and a screening summary.
findings:
  - names: [bradycardia, sinus bradycardia]
    definition: A heart rate under 60 beats a minute. It is common during sleep and in people who are fit.
    source: resting_heart_rate
  - names: [tachycardia, sinus tachycardia]
    definition: A resting heart rate over 100 beats a minute. Nerves, caffeine, fever and recent exercise can all raise it.
    source: resting_heart_rate
  - names: [arrhythmia]
    definition: A heartbeat that is uneven, or unusually fast or slow.
    source: resting_heart_rate
  - names: [sinus arrhythmia]
    definition: A heart rate that speeds up and slows down slightly with breathing, as healthy hearts often do.
    source: hrv
  - names: [ectopic beat, premature beat, premature ventricular complex, premature atrial complex]
    definition: An extra, early heartbeat that can feel like a skip. Most people have some.
    source: resting_heart_rate
  - names: [bundle branch block, RBBB, LBBB]
    definition: A delay in one of the pathways that carry the heart's electrical signal, seen on an ECG.
    source: understanding_lab_results
  - names: [left ventricular hypertrophy, LVH]
    definition: A thicker wall in the heart's main pumping chamber. An ECG can suggest it, and a heart ultrasound measures it.
    source: understanding_lab_results
  - names: [ischaemia, ischemia, ischaemic, ischemic]
    definition: Less blood reaching a tissue than it needs. A treadmill test looks for signs of this in the heart.
    source: radiology_calcium_score
  - names: [murmur]
    definition: An extra whooshing sound of blood moving through the heart, heard with a stethoscope.
    source: understanding_lab_results
  - names: [hypertension, hypertensive]
    definition: Blood pressure that stays high over repeated readings.
    source: understanding_lab_results
  - names: [hyperlipidaemia, hyperlipidemia, dyslipidaemia, dyslipidemia, hypercholesterolaemia, hypercholesterolemia]
    definition: Cholesterol or other blood fats outside their recommended levels.
    source: lipids_singapore
  - names: [pre-diabetes, prediabetes, impaired fasting glucose, impaired glucose tolerance]
    definition: Blood sugar above the usual range and below the level used to define diabetes.
    source: diabetes_screening_singapore
  - names: [anaemia, anemia, anaemic, anemic]
    definition: Less haemoglobin than usual, so that the blood carries less oxygen.
    source: haemoglobin
  - names: [thalassaemia trait, thalassemia trait, thalassaemia minor, thalassemia minor]
    definition: An inherited tendency to make smaller red blood cells. It is common in Southeast Asia, and most carriers feel well.
    source: haemoglobin
  - names: [hyperuricaemia, hyperuricemia]
    definition: More uric acid in the blood than usual.
    source: understanding_lab_results
  - names: [haematuria, hematuria]
    definition: Blood in the urine, often in amounts too small to see.
    source: understanding_lab_results
  - names: [proteinuria, albuminuria, microalbuminuria]
    definition: More protein in the urine than usual. Hard exercise or a fever can bring it on for a short time.
    source: understanding_lab_results
  - names: [overweight]
    definition: A body mass index above the recommended range. Singapore uses lower cut-offs for Asian adults than the international ones.
    source: bmi_singapore
concepts:
  - names: [ECG, EKG, electrocardiogram]
    definition: A tracing of the heart's electrical activity, recorded through stickers on the skin.
    source: understanding_lab_results
  - names: [sinus rhythm]
    definition: The heart's usual, regular rhythm, set by its natural pacemaker.
    source: resting_heart_rate
  - names: [treadmill test, exercise stress test, treadmill stress test, stress ECG]
    definition: An ECG recorded while you walk faster and faster, to see how the heart copes with effort.
    source: understanding_lab_results
  - names: [spirometry, lung function test]
    definition: A breathing test that measures how much air you can blow out, and how fast.
    source: understanding_lab_results
  - names: [audiometry, audiogram]
    definition: A hearing test that finds the softest sounds you can hear at different pitches.
    source: understanding_lab_results
  - names: [tonometry, intraocular pressure]
    definition: A measurement of the pressure inside the eye.
    source: understanding_lab_results
  - names: [visual acuity]
    definition: How sharply you see. 6/6 means that you can read at six metres what a person with standard sight can.
    source: understanding_lab_results
  - names: [Pap smear, Pap test, cervical smear]
    definition: A screening test that checks cells from the neck of the womb for early changes.
    source: understanding_lab_results
  - names: [colonoscopy]
    definition: A look at the inside of the large bowel with a thin, flexible camera.
    source: understanding_lab_results
  - names: [body mass index]
    definition: Your weight in kilograms divided by the square of your height in metres.
    source: bmi_singapore
  - names: [body composition, muscle mass, fat mass, lean mass, lean body mass]
    definition: How your weight divides into fat, muscle, bone and water.
    source: bmi_singapore
