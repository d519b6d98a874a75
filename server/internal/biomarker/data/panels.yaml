# Panels in display order. Each lists its files in panels/, in order.

- code: full_blood_count
  name: Full blood count
  sentence_name: blood count
  source:
    title: Complete Blood Count (CBC)
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/complete-blood-count-cbc/
  files: [red_cells.yaml, white_cells.yaml, platelets.yaml, immature_cells.yaml]

- code: lipids
  name: Cholesterol and lipids
  sentence_name: cholesterol
  source:
    title: Cholesterol Levels
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/cholesterol-levels/
  files: [lipids.yaml]

- code: glucose
  name: Blood sugar
  sentence_name: blood sugar
  source:
    title: Blood Glucose Test
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/blood-glucose-test/
  files: [glucose.yaml]

- code: kidney
  name: Kidney function
  sentence_name: kidney
  source:
    title: Kidney Tests
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/kidneytests.html
  files: [kidney.yaml]

- code: electrolytes
  name: Electrolytes
  sentence_name: electrolyte
  source:
    title: Electrolyte Panel
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/electrolyte-panel/
  files: [electrolytes.yaml]

- code: liver
  name: Liver function
  sentence_name: liver
  source:
    title: Liver Function Tests
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/liver-function-tests/
  files: [liver.yaml]

- code: enzymes
  name: Enzymes
  sentence_name: enzyme
  source:
    title: How to Understand Your Lab Results
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/how-to-understand-your-lab-results/
  files: [enzymes.yaml]

- code: thyroid
  name: Thyroid function
  sentence_name: thyroid
  source:
    title: TSH (Thyroid-stimulating hormone) Test
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/tsh-thyroid-stimulating-hormone-test/
  files: [thyroid.yaml]

- code: iron
  name: Iron studies
  sentence_name: iron
  source:
    title: Iron Tests
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/iron-tests/
  files: [iron.yaml]

- code: vitamins
  name: Vitamins
  sentence_name: vitamin
  source:
    title: How to Understand Your Lab Results
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/how-to-understand-your-lab-results/
  files: [vitamins.yaml]

- code: bone
  name: Bone minerals
  sentence_name: bone mineral
  source:
    title: Calcium Blood Test
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/calcium-blood-test/
  files: [bone.yaml]

- code: inflammation
  name: Inflammation
  sentence_name: inflammation
  source:
    title: C-Reactive Protein (CRP) Test
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/c-reactive-protein-crp-test/
  files: [inflammation.yaml]

- code: cardiac
  name: Heart markers
  sentence_name: heart marker
  source:
    title: How to Understand Your Lab Results
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/how-to-understand-your-lab-results/
  files: [cardiac.yaml]

- code: hormones
  name: Hormones
  sentence_name: hormone
  source:
    title: How to Understand Your Lab Results
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/how-to-understand-your-lab-results/
  files: [hormones.yaml]

- code: tumour_markers
  name: Tumour markers
  sentence_name: tumour marker
  source:
    title: Tumor Marker Tests
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/tumor-marker-tests/
  files: [tumour_markers.yaml]

- code: hepatitis_serology
  name: Hepatitis screening
  sentence_name: hepatitis screening
  source:
    title: Hepatitis Testing
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/hepatitis-testing/
  files: [hepatitis_serology.yaml]

- code: other_serology
  name: Infection screening
  sentence_name: infection screening
  source:
    title: How to Understand Your Lab Results
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/how-to-understand-your-lab-results/
  files: [other_serology.yaml]

- code: stool
  name: Stool tests
  sentence_name: stool test
  source:
    title: Fecal Occult Blood Test (FOBT)
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/fecal-occult-blood-test-fobt/
  files: [stool.yaml]

- code: urinalysis
  name: Urine tests
  sentence_name: urine test
  source:
    title: Urinalysis
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/ency/article/003579.htm
  files: [urine_dipstick.yaml, urine_microscopy.yaml]

- code: vitals
  name: Vital signs
  sentence_name: vital sign
  source:
    title: Vital Signs
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/vitalsigns.html
  files: [vitals.yaml]

- code: body_measures
  name: Body measurements
  sentence_name: body measurement
  source:
    title: Obesity Screening
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/obesity-screening/
  files: [body_measures.yaml]
