code: full_blood_count
name: Full blood count
sentence_name: blood count
source:
  title: How to Understand Your Lab Results
  publisher: MedlinePlus (US National Library of Medicine)
  url: https://medlineplus.gov/lab-tests/how-to-understand-your-lab-results/
biomarkers:
  - code: haemoglobin
    name: Haemoglobin
    sentence_name: Haemoglobin
    specimen: blood
    loinc: 718-7
    aliases: [Haemoglobin]
    canonical_unit: g/dL
    other_units: [{unit: g/L, factor: 0.1}, {unit: mmol/L, factor: 1.611}]
    direction: range
    source:
      title: Hemoglobin Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/hemoglobin-test/

  - code: red_cell_count
    name: Red blood cell count
    sentence_name: Red blood cell count
    specimen: blood
    loinc: 789-8
    aliases: [Red blood cell count]
    canonical_unit: 10^12/L
    other_units: [{unit: 10^6/uL, factor: 1}]
    direction: range
    source:
      title: Red Blood Cell (RBC) Count
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/red-blood-cell-rbc-count/

  - code: haematocrit
    name: Haematocrit (PCV)
    sentence_name: Haematocrit (PCV)
    specimen: blood
    loinc: 4544-3
    aliases: [Haematocrit (PCV)]
    canonical_unit: "%"
    other_units: [{unit: L/L, factor: 100}]
    direction: range
    source:
      title: Hematocrit Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/hematocrit-test/

  - code: mcv
    name: Mean corpuscular volume (MCV)
    sentence_name: Mean corpuscular volume (MCV)
    specimen: blood
    loinc: 787-2
    aliases: [Mean corpuscular volume (MCV)]
    canonical_unit: fL
    direction: range
    source:
      title: MCV (Mean Corpuscular Volume)
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/mcv-mean-corpuscular-volume/

  - code: mch
    name: Mean corpuscular haemoglobin (MCH)
    sentence_name: Mean corpuscular haemoglobin (MCH)
    specimen: blood
    loinc: 785-6
    aliases: [Mean corpuscular haemoglobin (MCH)]
    canonical_unit: pg
    direction: range
    source:
      title: Red Blood Cell (RBC) Indices
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/red-blood-cell-rbc-indices/

  - code: mchc
    name: Mean corpuscular haemoglobin concentration (MCHC)
    sentence_name: Mean corpuscular haemoglobin concentration (MCHC)
    specimen: blood
    loinc: 786-4
    aliases: [Mean corpuscular haemoglobin concentration (MCHC)]
    canonical_unit: g/dL
    other_units: [{unit: g/L, factor: 0.1}]
    direction: range
    source:
      title: Red Blood Cell (RBC) Indices
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/red-blood-cell-rbc-indices/

  - code: rdw_cv
    name: Red cell distribution width (RDW-CV)
    sentence_name: Red cell distribution width (RDW-CV)
    specimen: blood
    loinc: 788-0
    aliases: [Red cell distribution width (RDW-CV)]
    canonical_unit: "%"
    direction: range
    source:
      title: Red Blood Cell (RBC) Indices
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/red-blood-cell-rbc-indices/

  - code: white_cell_count
    name: White blood cell count
    sentence_name: White blood cell count
    specimen: blood
    loinc: 6690-2
    aliases: [White blood cell count]
    canonical_unit: 10^9/L
    other_units: [{unit: 10^3/uL, factor: 1}, {unit: /uL, factor: 0.001}, {unit: G/L, factor: 1}]
    direction: range
    source:
      title: White Blood Count (WBC)
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/white-blood-count-wbc/

  - code: platelet_count
    name: Platelet count
    sentence_name: Platelet count
    specimen: blood
    loinc: 777-3
    aliases: [Platelet count]
    canonical_unit: 10^9/L
    other_units:
      - {unit: 10^3/uL, factor: 1}
      - {unit: /uL, factor: 0.001}
      - {unit: lakh/cumm, factor: 100}
      - {unit: G/L, factor: 1}
    direction: range
    source:
      title: Platelet Tests
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/platelet-tests/

  - code: mpv
    name: Mean platelet volume (MPV)
    sentence_name: Mean platelet volume (MPV)
    specimen: blood
    loinc: 32623-1
    aliases: [Mean platelet volume (MPV)]
    canonical_unit: fL
    direction: range
    source:
      title: MPV Blood Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/mpv-blood-test/

  - code: neutrophils_percent
    name: Neutrophils (%)
    sentence_name: Neutrophils (%)
    specimen: blood
    loinc: 770-8
    aliases: [Neutrophils (%)]
    canonical_unit: "%"
    direction: range
    source:
      title: Blood Differential
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/blood-differential/

  - code: lymphocytes_percent
    name: Lymphocytes (%)
    sentence_name: Lymphocytes (%)
    specimen: blood
    loinc: 736-9
    aliases: [Lymphocytes (%)]
    canonical_unit: "%"
    direction: range
    source:
      title: Blood Differential
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/blood-differential/

  - code: monocytes_percent
    name: Monocytes (%)
    sentence_name: Monocytes (%)
    specimen: blood
    loinc: 5905-5
    aliases: [Monocytes (%)]
    canonical_unit: "%"
    direction: range
    source:
      title: Blood Differential
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/blood-differential/

  - code: eosinophils_percent
    name: Eosinophils (%)
    sentence_name: Eosinophils (%)
    specimen: blood
    loinc: 713-8
    aliases: [Eosinophils (%)]
    canonical_unit: "%"
    direction: range
    source:
      title: Blood Differential
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/blood-differential/

  - code: basophils_percent
    name: Basophils (%)
    sentence_name: Basophils (%)
    specimen: blood
    loinc: 706-2
    aliases: [Basophils (%)]
    canonical_unit: "%"
    direction: range
    source:
      title: Blood Differential
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/blood-differential/

  - code: neutrophils_absolute
    name: Neutrophils (absolute)
    sentence_name: Neutrophils (absolute)
    specimen: blood
    loinc: 751-8
    aliases: [Neutrophils (absolute)]
    canonical_unit: 10^9/L
    other_units: [{unit: 10^3/uL, factor: 1}, {unit: /uL, factor: 0.001}, {unit: G/L, factor: 1}]
    direction: range
    source:
      title: Blood Differential
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/blood-differential/

  - code: lymphocytes_absolute
    name: Lymphocytes (absolute)
    sentence_name: Lymphocytes (absolute)
    specimen: blood
    loinc: 731-0
    aliases: [Lymphocytes (absolute)]
    canonical_unit: 10^9/L
    other_units: [{unit: 10^3/uL, factor: 1}, {unit: /uL, factor: 0.001}, {unit: G/L, factor: 1}]
    direction: range
    source:
      title: Blood Differential
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/blood-differential/

  - code: monocytes_absolute
    name: Monocytes (absolute)
    sentence_name: Monocytes (absolute)
    specimen: blood
    loinc: 742-7
    aliases: [Monocytes (absolute)]
    canonical_unit: 10^9/L
    other_units: [{unit: 10^3/uL, factor: 1}, {unit: /uL, factor: 0.001}, {unit: G/L, factor: 1}]
    direction: range
    source:
      title: Blood Differential
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/blood-differential/

  - code: eosinophils_absolute
    name: Eosinophils (absolute)
    sentence_name: Eosinophils (absolute)
    specimen: blood
    loinc: 711-2
    aliases: [Eosinophils (absolute)]
    canonical_unit: 10^9/L
    other_units: [{unit: 10^3/uL, factor: 1}, {unit: /uL, factor: 0.001}, {unit: G/L, factor: 1}]
    direction: range
    source:
      title: Blood Differential
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/blood-differential/

  - code: basophils_absolute
    name: Basophils (absolute)
    sentence_name: Basophils (absolute)
    specimen: blood
    loinc: 704-7
    aliases: [Basophils (absolute)]
    canonical_unit: 10^9/L
    other_units: [{unit: 10^3/uL, factor: 1}, {unit: /uL, factor: 0.001}, {unit: G/L, factor: 1}]
    direction: range
    source:
      title: Blood Differential
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/blood-differential/

  - code: reticulocytes_percent
    name: Reticulocytes (%)
    sentence_name: Reticulocytes (%)
    specimen: blood
    loinc: 4679-7
    aliases: [Reticulocytes (%)]
    canonical_unit: "%"
    direction: range
    source:
      title: Reticulocyte Count
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/reticulocyte-count/
