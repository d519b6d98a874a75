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
    sentence_name: haemoglobin
    specimen: blood
    loinc: 718-7
    aliases: [Haemoglobin, Hemoglobin, Hb, Hgb, Haemoglobin (Hb), Hemoglobin (Hb), Hemoglobin (Hgb),
      Total Haemoglobin, Total Hemoglobin, Haemoglobin Estimation, Haemoglobin Concentration,
      Hemoglobin Concentration, Hb Concentration, Haemoglobin Level]
    canonical_unit: g/dL
    other_units: [{unit: g/L, factor: 0.1}, {unit: mmol/L, factor: 1.611}]
    direction: range
    female_range: {low: 12, high: 16}
    male_range: {low: 13, high: 17.5}
    plausible_range: {low: 2, high: 26}
    critical_limits: {low: 7.0, high: 19.9}
    source:
      title: Hemoglobin Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/hemoglobin-test/

  - code: red_cell_count
    name: Red blood cell count
    sentence_name: red blood cell count
    specimen: blood
    loinc: 789-8
    aliases: [Red blood cell count, RBC, RBCs, RBC Count, RCC, Red Cell Count, Red Cells, Red Blood Cells,
      Red Blood Cell, Red Blood Count, Red Blood Cells Count, Red Blood Corpuscles, Erythrocytes, Erythrocyte Count,
      Total RBC, Total RBC Count, Total Red Cell Count, TRBC, Red Blood Cell (RBC) Count]
    canonical_unit: 10^12/L
    other_units: [{unit: 10^6/uL, factor: 1}]
    direction: range
    female_range: {low: 3.8, high: 5.2}
    male_range: {low: 4.3, high: 6.0}
    plausible_range: {low: 0.5, high: 10}
    source:
      title: Red Blood Cell (RBC) Count
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/red-blood-cell-rbc-count/

  - code: haematocrit
    name: Haematocrit (PCV)
    sentence_name: haematocrit
    specimen: blood
    loinc: 4544-3
    aliases: [Haematocrit (PCV), Haematocrit, Hematocrit, Hct, PCV, Packed Cell Volume, Packed Cell Volume (PCV),
      Hematocrit (PCV), Haematocrit (Hct), Hematocrit (Hct), PCV (Hct), Hct/PCV, Hematocrit Value]
    canonical_unit: "%"
    other_units: [{unit: L/L, factor: 100}]
    direction: range
    female_range: {low: 36, high: 46}
    male_range: {low: 40, high: 52}
    plausible_range: {low: 6, high: 80}
    source:
      title: Hematocrit Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/hematocrit-test/

  - code: mcv
    name: Mean corpuscular volume (MCV)
    sentence_name: MCV
    specimen: blood
    loinc: 787-2
    aliases: [Mean corpuscular volume (MCV), MCV, Mean Corpuscular Volume, Mean Cell Volume, Mean Corpuscular Vol,
      Mean Cell Vol, Mean Red Cell Volume, Mean Corp Volume]
    canonical_unit: fL
    direction: range
    default_range: {low: 80, high: 100}
    plausible_range: {low: 40, high: 160}
    source:
      title: MCV (Mean Corpuscular Volume)
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/mcv-mean-corpuscular-volume/

  - code: mch
    name: Mean corpuscular haemoglobin (MCH)
    sentence_name: MCH
    specimen: blood
    loinc: 785-6
    aliases: [Mean corpuscular haemoglobin (MCH), MCH, Mean Corpuscular Haemoglobin, Mean Corpuscular Hemoglobin,
      Mean Cell Haemoglobin, Mean Cell Hemoglobin, Mean Corpuscular Hb, Mean Corpuscular Hgb, Mean Cell Hb,
      Mean Corp Hb, Mean Corpusc. Haemoglobin]
    canonical_unit: pg
    other_units: [{unit: fmol, factor: 16.11}]
    direction: range
    default_range: {low: 27, high: 33}
    plausible_range: {low: 10, high: 55}
    source:
      title: Red Blood Cell (RBC) Indices
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/red-blood-cell-rbc-indices/

  - code: mchc
    name: Mean corpuscular haemoglobin concentration (MCHC)
    sentence_name: MCHC
    specimen: blood
    loinc: 786-4
    aliases: [Mean corpuscular haemoglobin concentration (MCHC), MCHC, Mean Corpuscular Haemoglobin Concentration,
      Mean Corpuscular Hemoglobin Concentration, Mean Cell Haemoglobin Concentration,
      Mean Cell Hemoglobin Concentration, Mean Corpuscular Hb Concentration, Mean Corpuscular Hb Conc,
      Mean Corpuscular Haemoglobin Conc, Mean Corpuscular Hemoglobin Conc, Mean Cell Hb Conc,
      Mean Cell Hb Concentration, Mean Corp Hb Conc, Mean Corpusc. Hb. Conc.]
    canonical_unit: g/dL
    other_units: [{unit: g/L, factor: 0.1}, {unit: mmol/L, factor: 1.611}, {unit: "%", factor: 1}]
    direction: range
    default_range: {low: 31, high: 36}
    plausible_range: {low: 20, high: 45}
    source:
      title: Red Blood Cell (RBC) Indices
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/red-blood-cell-rbc-indices/

  - code: rdw_cv
    name: Red cell distribution width (RDW-CV)
    sentence_name: RDW
    specimen: blood
    loinc: 788-0
    aliases: [Red cell distribution width (RDW-CV), RDW, RDW-CV, Red Cell Distribution Width,
      Red Blood Cell Distribution Width, RBC Distribution Width, Red Cell Distribution Width CV,
      Red Cell Distribution Width (RDW), Red Cell Dist Width]
    canonical_unit: "%"
    direction: range
    benign_flags: [low]
    default_range: {low: 11.5, high: 15}
    plausible_range: {low: 7, high: 45}
    source:
      title: Red Blood Cell (RBC) Indices
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/red-blood-cell-rbc-indices/

  - code: rdw_sd
    name: Red cell distribution width (RDW-SD)
    sentence_name: RDW-SD
    specimen: blood
    loinc: 21000-5
    aliases: [Red cell distribution width (RDW-SD), RDW-SD, RDW, Red Cell Distribution Width,
      Red Cell Distribution Width SD, Red Blood Cell Distribution Width, RBC Distribution Width,
      RBC Distribution Width SD]
    canonical_unit: fL
    direction: range
    benign_flags: [low]
    default_range: {low: 37, high: 54}
    plausible_range: {low: 20, high: 130}
    source:
      title: Red Blood Cell (RBC) Indices
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/red-blood-cell-rbc-indices/

  - code: white_cell_count
    name: White blood cell count
    sentence_name: white blood cell count
    specimen: blood
    loinc: 6690-2
    aliases: [White blood cell count, WBC, WBCs, WBC Count, WCC, White Cell Count, White Cells, White Blood Cells,
      White Blood Cell, White Blood Count, White Blood Cells Count, Total WBC, Total WBC Count,
      Total White Cell Count, Total White Count, Total White Blood Cell Count, Total White Cells, TWBC, TWC, TLC,
      Total Leucocyte Count, Total Leukocyte Count, Total Leucocytes Count, Leucocytes, Leukocytes, Leucocyte Count,
      Leukocyte Count, Total Count (WBC), White Blood Cell (WBC) Count]
    canonical_unit: 10^9/L
    other_units: [{unit: 10^3/uL, factor: 1}, {unit: /uL, factor: 0.001}, {unit: G/L, factor: 1}]
    direction: range
    default_range: {low: 4, high: 11}
    plausible_range: {low: 0.05, high: 600}
    critical_limits: {low: 2.0, high: 25}
    source:
      title: White Blood Count (WBC)
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/white-blood-count-wbc/

  - code: platelet_count
    name: Platelet count
    sentence_name: platelet count
    specimen: blood
    loinc: 777-3
    aliases: [Platelet count, Platelets, Platelet, Platelets Count, Plt, Plts, Plt Count, Thrombocytes,
      Thrombocyte Count, Total Platelet Count]
    canonical_unit: 10^9/L
    other_units:
      - {unit: 10^3/uL, factor: 1}
      - {unit: /uL, factor: 0.001}
      - {unit: lakh/cumm, factor: 100}
      - {unit: G/L, factor: 1}
    direction: range
    default_range: {low: 150, high: 450}
    plausible_range: {low: 1, high: 3000}
    critical_limits: {low: 37, high: 1000}
    source:
      title: Platelet Tests
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/platelet-tests/

  - code: mpv
    name: Mean platelet volume (MPV)
    sentence_name: MPV
    specimen: blood
    loinc: 32623-1
    aliases: [Mean platelet volume (MPV), MPV, Mean Platelet Volume, Mean Platelet Vol, Mean Plt Volume]
    canonical_unit: fL
    direction: range
    default_range: {low: 7, high: 12.5}
    plausible_range: {low: 4, high: 20}
    source:
      title: MPV Blood Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/mpv-blood-test/

  - code: pdw
    name: Platelet distribution width (PDW)
    sentence_name: PDW
    specimen: blood
    loinc: 32207-3
    aliases: [Platelet distribution width (PDW), PDW, PDW-SD, PDW-CV, Platelet Distribution Width,
      Platelet Dist Width]
    canonical_unit: fL
    assay_units: ["%"]
    direction: range
    default_range: {low: 9, high: 17}
    plausible_range: {low: 4, high: 40}
    source:
      title: Platelet Tests
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/platelet-tests/

  - code: plateletcrit
    name: Plateletcrit
    sentence_name: plateletcrit
    specimen: blood
    loinc: 51637-7
    aliases: [Plateletcrit, PCT, Plateletcrit (PCT), Platelet Crit, Platelet Haematocrit, Platelet Hematocrit,
      Thrombocrit]
    canonical_unit: "%"
    direction: range
    default_range: {low: 0.15, high: 0.4}
    plausible_range: {low: 0.001, high: 3}
    source:
      title: Platelet Tests
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/platelet-tests/

  - code: platelet_large_cell_ratio
    name: Platelet large cell ratio (P-LCR)
    sentence_name: platelet large cell ratio
    specimen: blood
    loinc: 48386-7
    aliases: [Platelet large cell ratio (P-LCR), P-LCR, PLCR, Platelet Large Cell Ratio, Platelet to Large Cell Ratio,
      Large Platelet Ratio]
    canonical_unit: "%"
    direction: range
    default_range: {low: 13, high: 43}
    plausible_range: {low: 1, high: 85}
    source:
      title: Platelet Tests
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/platelet-tests/

  - code: neutrophils_percent
    name: Neutrophils (%)
    sentence_name: neutrophil percentage
    specimen: blood
    loinc: 770-8
    aliases: [Neutrophils (%), Neutrophils, Neutrophil, Neut, Neu, Neuts, Polymorphs, Polys, Segmented Neutrophils,
      Neutrophils Percent, Neutrophils Percentage, Neutrophils Relative, Relative Neutrophils, Neutrophils Count,
      Neutrophil Percent, Neutrophil Percentage, Neutrophil Relative, Relative Neutrophil, Neutrophil Count, Segs,
      "Neutrophils, Segmented", Polymorphonuclear Cells, PMN]
    canonical_unit: "%"
    direction: range
    default_range: {low: 40, high: 75}
    plausible_range: {low: 0, high: 100}
    source:
      title: Blood Differential
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/blood-differential/

  - code: lymphocytes_percent
    name: Lymphocytes (%)
    sentence_name: lymphocyte percentage
    specimen: blood
    loinc: 736-9
    aliases: [Lymphocytes (%), Lymphocytes, Lymphocyte, Lymphs, Lymph, Lym, Lymphocytes Percent,
      Lymphocytes Percentage, Lymphocytes Relative, Relative Lymphocytes, Lymphocytes Count, Lymphocyte Percent,
      Lymphocyte Percentage, Lymphocyte Relative, Relative Lymphocyte, Lymphocyte Count]
    canonical_unit: "%"
    direction: range
    default_range: {low: 20, high: 45}
    plausible_range: {low: 0, high: 100}
    source:
      title: Blood Differential
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/blood-differential/

  - code: monocytes_percent
    name: Monocytes (%)
    sentence_name: monocyte percentage
    specimen: blood
    loinc: 5905-5
    aliases: [Monocytes (%), Monocytes, Monocyte, Monos, Mono, Monocytes Percent, Monocytes Percentage,
      Monocytes Relative, Relative Monocytes, Monocytes Count, Monocyte Percent, Monocyte Percentage,
      Monocyte Relative, Relative Monocyte, Monocyte Count]
    canonical_unit: "%"
    direction: range
    default_range: {low: 2, high: 10}
    plausible_range: {low: 0, high: 90}
    source:
      title: Blood Differential
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/blood-differential/

  - code: eosinophils_percent
    name: Eosinophils (%)
    sentence_name: eosinophil percentage
    specimen: blood
    loinc: 713-8
    aliases: [Eosinophils (%), Eosinophils, Eosinophil, Eos, Eosino, Eosinophils Percent, Eosinophils Percentage,
      Eosinophils Relative, Relative Eosinophils, Eosinophils Count, Eosinophil Percent, Eosinophil Percentage,
      Eosinophil Relative, Relative Eosinophil, Eosinophil Count]
    canonical_unit: "%"
    direction: range
    benign_flags: [low]
    default_range: {low: 0, high: 6}
    plausible_range: {low: 0, high: 90}
    source:
      title: Blood Differential
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/blood-differential/

  - code: basophils_percent
    name: Basophils (%)
    sentence_name: basophil percentage
    specimen: blood
    loinc: 706-2
    aliases: [Basophils (%), Basophils, Basophil, Basos, Baso, Basophils Percent, Basophils Percentage,
      Basophils Relative, Relative Basophils, Basophils Count, Basophil Percent, Basophil Percentage,
      Basophil Relative, Relative Basophil, Basophil Count]
    canonical_unit: "%"
    direction: range
    benign_flags: [low]
    default_range: {low: 0, high: 2}
    plausible_range: {low: 0, high: 40}
    source:
      title: Blood Differential
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/blood-differential/

  - code: immature_granulocytes_percent
    name: Immature granulocytes (%)
    sentence_name: immature granulocyte percentage
    specimen: blood
    loinc: 71695-1
    aliases: [Immature granulocytes (%), Immature Granulocytes, Immature Granulocyte, Immature Grans, Imm Gran, IG,
      Immature Granulocytes Percent, Immature Granulocytes Percentage, Immature Granulocytes Relative,
      Relative Immature Granulocytes, Immature Granulocytes Count, Immature Granulocyte Percent,
      Immature Granulocyte Percentage, Immature Granulocyte Relative, Relative Immature Granulocyte,
      Immature Granulocyte Count]
    canonical_unit: "%"
    direction: range
    benign_flags: [low]
    default_range: {low: 0, high: 1}
    plausible_range: {low: 0, high: 60}
    source:
      title: Blood Differential
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/blood-differential/

  - code: neutrophils_absolute
    name: Neutrophils (absolute)
    sentence_name: neutrophil count
    specimen: blood
    loinc: 751-8
    aliases: [Neutrophils (absolute), Neutrophils, Absolute Neutrophils, Neutrophils Absolute, Abs Neutrophils,
      Neutrophils Abs, Neutrophil, Absolute Neutrophil, Neutrophil Absolute, Abs Neutrophil, Neutrophil Abs, Neut,
      Absolute Neut, Neut Absolute, Abs Neut, Neut Abs, Neu, Absolute Neu, Neu Absolute, Abs Neu, Neu Abs, Neuts,
      Absolute Neuts, Neuts Absolute, Abs Neuts, Neuts Abs, Polymorphs, Absolute Polymorphs, Polymorphs Absolute,
      Abs Polymorphs, Polymorphs Abs, Polys, Absolute Polys, Polys Absolute, Abs Polys, Polys Abs,
      Segmented Neutrophils, Absolute Segmented Neutrophils, Segmented Neutrophils Absolute,
      Abs Segmented Neutrophils, Segmented Neutrophils Abs, Neutrophils Count, Absolute Neutrophils Count,
      Abs Neutrophils Count, Neutrophils Absolute Count, Neutrophil Count, Absolute Neutrophil Count,
      Abs Neutrophil Count, Neutrophil Absolute Count, ANC]
    canonical_unit: 10^9/L
    other_units: [{unit: 10^3/uL, factor: 1}, {unit: /uL, factor: 0.001}, {unit: G/L, factor: 1}]
    direction: range
    default_range: {low: 2, high: 7.5}
    plausible_range: {low: 0, high: 200}
    source:
      title: Blood Differential
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/blood-differential/

  - code: lymphocytes_absolute
    name: Lymphocytes (absolute)
    sentence_name: lymphocyte count
    specimen: blood
    loinc: 731-0
    aliases: [Lymphocytes (absolute), Lymphocytes, Absolute Lymphocytes, Lymphocytes Absolute, Abs Lymphocytes,
      Lymphocytes Abs, Lymphocyte, Absolute Lymphocyte, Lymphocyte Absolute, Abs Lymphocyte, Lymphocyte Abs, Lymphs,
      Absolute Lymphs, Lymphs Absolute, Abs Lymphs, Lymphs Abs, Lymph, Absolute Lymph, Lymph Absolute, Abs Lymph,
      Lymph Abs, Lym, Absolute Lym, Lym Absolute, Abs Lym, Lym Abs, Lymphocytes Count, Absolute Lymphocytes Count,
      Abs Lymphocytes Count, Lymphocytes Absolute Count, Lymphocyte Count, Absolute Lymphocyte Count,
      Abs Lymphocyte Count, Lymphocyte Absolute Count, ALC]
    canonical_unit: 10^9/L
    other_units: [{unit: 10^3/uL, factor: 1}, {unit: /uL, factor: 0.001}, {unit: G/L, factor: 1}]
    direction: range
    default_range: {low: 1, high: 4}
    plausible_range: {low: 0, high: 500}
    source:
      title: Blood Differential
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/blood-differential/

  - code: monocytes_absolute
    name: Monocytes (absolute)
    sentence_name: monocyte count
    specimen: blood
    loinc: 742-7
    aliases: [Monocytes (absolute), Monocytes, Absolute Monocytes, Monocytes Absolute, Abs Monocytes, Monocytes Abs,
      Monocyte, Absolute Monocyte, Monocyte Absolute, Abs Monocyte, Monocyte Abs, Monos, Absolute Monos,
      Monos Absolute, Abs Monos, Monos Abs, Mono, Absolute Mono, Mono Absolute, Abs Mono, Mono Abs, Monocytes Count,
      Absolute Monocytes Count, Abs Monocytes Count, Monocytes Absolute Count, Monocyte Count,
      Absolute Monocyte Count, Abs Monocyte Count, Monocyte Absolute Count, AMC]
    canonical_unit: 10^9/L
    other_units: [{unit: 10^3/uL, factor: 1}, {unit: /uL, factor: 0.001}, {unit: G/L, factor: 1}]
    direction: range
    default_range: {low: 0.2, high: 1}
    plausible_range: {low: 0, high: 60}
    source:
      title: Blood Differential
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/blood-differential/

  - code: eosinophils_absolute
    name: Eosinophils (absolute)
    sentence_name: eosinophil count
    specimen: blood
    loinc: 711-2
    aliases: [Eosinophils (absolute), Eosinophils, Absolute Eosinophils, Eosinophils Absolute, Abs Eosinophils,
      Eosinophils Abs, Eosinophil, Absolute Eosinophil, Eosinophil Absolute, Abs Eosinophil, Eosinophil Abs, Eos,
      Absolute Eos, Eos Absolute, Abs Eos, Eos Abs, Eosino, Absolute Eosino, Eosino Absolute, Abs Eosino, Eosino Abs,
      Eosinophils Count, Absolute Eosinophils Count, Abs Eosinophils Count, Eosinophils Absolute Count,
      Eosinophil Count, Absolute Eosinophil Count, Abs Eosinophil Count, Eosinophil Absolute Count, AEC]
    canonical_unit: 10^9/L
    other_units: [{unit: 10^3/uL, factor: 1}, {unit: /uL, factor: 0.001}, {unit: G/L, factor: 1}]
    direction: range
    benign_flags: [low]
    default_range: {low: 0, high: 0.5}
    plausible_range: {low: 0, high: 60}
    source:
      title: Blood Differential
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/blood-differential/

  - code: basophils_absolute
    name: Basophils (absolute)
    sentence_name: basophil count
    specimen: blood
    loinc: 704-7
    aliases: [Basophils (absolute), Basophils, Absolute Basophils, Basophils Absolute, Abs Basophils, Basophils Abs,
      Basophil, Absolute Basophil, Basophil Absolute, Abs Basophil, Basophil Abs, Basos, Absolute Basos,
      Basos Absolute, Abs Basos, Basos Abs, Baso, Absolute Baso, Baso Absolute, Abs Baso, Baso Abs, Basophils Count,
      Absolute Basophils Count, Abs Basophils Count, Basophils Absolute Count, Basophil Count,
      Absolute Basophil Count, Abs Basophil Count, Basophil Absolute Count]
    canonical_unit: 10^9/L
    other_units: [{unit: 10^3/uL, factor: 1}, {unit: /uL, factor: 0.001}, {unit: G/L, factor: 1}]
    direction: range
    benign_flags: [low]
    default_range: {low: 0, high: 0.2}
    plausible_range: {low: 0, high: 20}
    source:
      title: Blood Differential
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/blood-differential/

  - code: immature_granulocytes_absolute
    name: Immature granulocytes (absolute)
    sentence_name: immature granulocyte count
    specimen: blood
    loinc: 53115-2
    aliases: [Immature granulocytes (absolute), Immature Granulocytes, Absolute Immature Granulocytes,
      Immature Granulocytes Absolute, Abs Immature Granulocytes, Immature Granulocytes Abs, Immature Granulocyte,
      Absolute Immature Granulocyte, Immature Granulocyte Absolute, Abs Immature Granulocyte,
      Immature Granulocyte Abs, Immature Grans, Absolute Immature Grans, Immature Grans Absolute, Abs Immature Grans,
      Immature Grans Abs, Imm Gran, Absolute Imm Gran, Imm Gran Absolute, Abs Imm Gran, Imm Gran Abs, IG, Absolute IG,
      IG Absolute, Abs IG, IG Abs, Immature Granulocytes Count, Absolute Immature Granulocytes Count,
      Abs Immature Granulocytes Count, Immature Granulocytes Absolute Count, Immature Granulocyte Count,
      Absolute Immature Granulocyte Count, Abs Immature Granulocyte Count, Immature Granulocyte Absolute Count]
    canonical_unit: 10^9/L
    other_units: [{unit: 10^3/uL, factor: 1}, {unit: /uL, factor: 0.001}, {unit: G/L, factor: 1}]
    direction: range
    benign_flags: [low]
    default_range: {low: 0, high: 0.1}
    plausible_range: {low: 0, high: 60}
    source:
      title: Blood Differential
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/blood-differential/

  - code: nucleated_red_cells_percent
    name: Nucleated red cells (%)
    sentence_name: nucleated red cell percentage
    specimen: blood
    loinc: 58413-6
    aliases: [Nucleated red cells (%), Nucleated RBC, NRBC, NRBCs, Nucleated RBCs, Nucleated Red Cells,
      Nucleated Red Blood Cells, Nucleated RBC Percent, Nucleated RBC Percentage, Nucleated RBC Relative,
      Relative Nucleated RBC, Nucleated RBC Count, NRBC Percent, NRBC Percentage, NRBC Relative, Relative NRBC,
      NRBC Count]
    canonical_unit: "%"
    other_units: [{unit: /100 WBC, factor: 1}]
    direction: lower_better
    benign_flags: [low]
    default_range: {low: 0, high: 0.2}
    plausible_range: {low: 0, high: 500}

  - code: nucleated_red_cells_absolute
    name: Nucleated red cells (absolute)
    sentence_name: nucleated red cell count
    specimen: blood
    loinc: 771-6
    aliases: [Nucleated red cells (absolute), Nucleated RBC, Absolute Nucleated RBC, Nucleated RBC Absolute,
      Abs Nucleated RBC, Nucleated RBC Abs, NRBC, Absolute NRBC, NRBC Absolute, Abs NRBC, NRBC Abs, NRBCs,
      Absolute NRBCs, NRBCs Absolute, Abs NRBCs, NRBCs Abs, Nucleated RBCs, Absolute Nucleated RBCs,
      Nucleated RBCs Absolute, Abs Nucleated RBCs, Nucleated RBCs Abs, Nucleated Red Cells,
      Absolute Nucleated Red Cells, Nucleated Red Cells Absolute, Abs Nucleated Red Cells, Nucleated Red Cells Abs,
      Nucleated Red Blood Cells, Absolute Nucleated Red Blood Cells, Nucleated Red Blood Cells Absolute,
      Abs Nucleated Red Blood Cells, Nucleated Red Blood Cells Abs, Nucleated RBC Count, Absolute Nucleated RBC Count,
      Abs Nucleated RBC Count, Nucleated RBC Absolute Count, NRBC Count, Absolute NRBC Count, Abs NRBC Count,
      NRBC Absolute Count]
    canonical_unit: 10^9/L
    other_units: [{unit: 10^3/uL, factor: 1}, {unit: /uL, factor: 0.001}, {unit: G/L, factor: 1}]
    direction: lower_better
    benign_flags: [low]
    default_range: {low: 0, high: 0.01}
    plausible_range: {low: 0, high: 100}

  - code: reticulocytes_percent
    name: Reticulocytes (%)
    sentence_name: reticulocyte percentage
    specimen: blood
    loinc: 4679-7
    aliases: [Reticulocytes (%), Reticulocytes, Reticulocyte, Retic, Retics, Reticulocytes Percent,
      Reticulocytes Percentage, Reticulocytes Relative, Relative Reticulocytes, Reticulocytes Count,
      Reticulocyte Percent, Reticulocyte Percentage, Reticulocyte Relative, Relative Reticulocyte, Reticulocyte Count,
      Retic Count]
    canonical_unit: "%"
    direction: range
    default_range: {low: 0.5, high: 2.5}
    plausible_range: {low: 0, high: 60}
    source:
      title: Reticulocyte Count
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/reticulocyte-count/

  - code: reticulocytes_absolute
    name: Reticulocytes (absolute)
    sentence_name: reticulocyte count
    specimen: blood
    loinc: 14196-0
    aliases: [Reticulocytes (absolute), Reticulocytes, Absolute Reticulocytes, Reticulocytes Absolute,
      Abs Reticulocytes, Reticulocytes Abs, Reticulocyte, Absolute Reticulocyte, Reticulocyte Absolute,
      Abs Reticulocyte, Reticulocyte Abs, Retic, Absolute Retic, Retic Absolute, Abs Retic, Retic Abs, Retics,
      Absolute Retics, Retics Absolute, Abs Retics, Retics Abs, Reticulocytes Count, Absolute Reticulocytes Count,
      Abs Reticulocytes Count, Reticulocytes Absolute Count, Reticulocyte Count, Absolute Reticulocyte Count,
      Abs Reticulocyte Count, Reticulocyte Absolute Count, Retic Count]
    canonical_unit: 10^9/L
    other_units:
      - {unit: 10^3/uL, factor: 1}
      - {unit: /uL, factor: 0.001}
      - {unit: 10^6/uL, factor: 1000}
      - {unit: 10^12/L, factor: 1000}
      - {unit: G/L, factor: 1}
    direction: range
    default_range: {low: 25, high: 120}
    plausible_range: {low: 0, high: 1500}
    source:
      title: Reticulocyte Count
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/reticulocyte-count/
