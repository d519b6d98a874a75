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
  explanation:
    measures: Haemoglobin is the protein in red blood cells that carries oxygen from your lungs to the rest of your body.
    high: High haemoglobin can relate to dehydration, smoking, sleep apnoea or living at altitude, and less often to the body making too many red cells.
    low: Low haemoglobin can relate to a shortage of iron, vitamin B12 or folate, blood loss such as heavy periods, or an inherited trait such as thalassaemia.
    influences: Pregnancy, a recent blood donation and how much you have had to drink can all sway haemoglobin.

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
  explanation:
    measures: The red blood cell count is the number of oxygen-carrying cells in a set amount of blood.
    high: A high red cell count can relate to dehydration, smoking or thalassaemia trait, in which the body makes more cells of a smaller size.
    low: A low red cell count can relate to blood loss, a shortage of iron or B vitamins, or a long-term kidney or inflammatory condition.
    influences: Time at altitude can lift the red cell count, while pregnancy dilutes it.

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
  explanation:
    measures: Haematocrit, also called packed cell volume, is the share of your blood that is made up of red cells.
    high: A high haematocrit often reflects dehydration, and can also relate to smoking, a lung condition or testosterone treatment.
    low: A low haematocrit usually goes with low haemoglobin, and can relate to low iron, blood loss or pregnancy.
    influences: Haematocrit shifts with the amount of fluid in your body, so heavy sweating or a long fast can nudge it up.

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
  explanation:
    measures: MCV is the average size of your red blood cells.
    high: A high MCV means larger red cells, which can relate to low vitamin B12 or folate, regular alcohol, or a liver or thyroid condition.
    low: A low MCV means smaller red cells, which most often relates to low iron or to thalassaemia trait, an inherited feature that is common in Singapore.
    influences: MCV changes slowly because red cells live for about four months, though a sample that waits too long can read slightly high.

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
  explanation:
    measures: MCH is the average amount of haemoglobin inside each red blood cell.
    high: A high MCH usually goes with larger red cells, as seen with low vitamin B12 or folate or with regular alcohol.
    low: A low MCH means each red cell carries less haemoglobin, which can relate to low iron or thalassaemia trait.
    influences: MCH is calculated from haemoglobin and the red cell count, so a very fatty sample can make it read high.

- code: mchc
  name: Mean corpuscular haemoglobin concentration (MCHC)
  sentence_name: MCHC
  specimen: blood
  loinc: 786-4
  aliases: [Mean corpuscular haemoglobin concentration (MCHC), MCHC, Mean Corpuscular Haemoglobin Concentration,
    Mean Corpuscular Hemoglobin Concentration, Mean Cell Haemoglobin Concentration,
    Mean Cell Hemoglobin Concentration, Mean Corpuscular Hb Concentration, Mean Corpuscular Hb Conc,
    Mean Corpuscular Haemoglobin Conc, Mean Corpuscular Hemoglobin Conc, Mean Cell Hb Conc,
    Mean Cell Hb Concentration, Mean Corp Hb Conc, Mean Corpusc. Hb. Conc., MCH Concentration]
  canonical_unit: g/dL
  other_units: [{unit: g/L, factor: 0.1}, {unit: mmol/L, factor: 1.611}, {unit: "%", factor: 1}]
  direction: range
  default_range: {low: 31, high: 36}
  plausible_range: {low: 20, high: 45}
  source:
    title: Red Blood Cell (RBC) Indices
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/red-blood-cell-rbc-indices/
  explanation:
    measures: MCHC shows how densely haemoglobin is packed into your red blood cells.
    high: A high MCHC is often an effect of the sample itself, and occasionally relates to red cells that are rounder than usual.
    low: A low MCHC means paler red cells, which most often relates to low iron.
    influences: Fat in the sample, or red cells that clump or break in the tube, can push MCHC up.

- code: rdw_cv
  name: Red cell distribution width (RDW-CV)
  sentence_name: RDW
  specimen: blood
  loinc: 788-0
  aliases: [Red cell distribution width (RDW-CV), RDW, RDW-CV, RDWcv, Red Cell Distribution Width,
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
  explanation:
    measures: RDW shows how much your red blood cells vary in size, as a percentage of their average size.
    high: A high RDW means a wider mix of cell sizes, which can be an early sign of low iron, vitamin B12 or folate.
    low: A low RDW means your red cells are very even in size, which is not a concern.
    influences: RDW can rise for a while after a transfusion or after starting iron, as new cells mix with older ones.

- code: rdw_sd
  name: Red cell distribution width (RDW-SD)
  sentence_name: RDW-SD
  specimen: blood
  loinc: 21000-5
  aliases: [Red cell distribution width (RDW-SD), RDW-SD, RDWsd, RDW, Red Cell Distribution Width,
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
  explanation:
    measures: RDW-SD is the spread in size between your smaller and larger red blood cells, given as a volume.
    high: A high RDW-SD can relate to a shortage of B vitamins or iron, or to a wave of young red cells after blood loss.
    low: A low RDW-SD means red cells of similar and often small size, and matters little on its own.
    influences: RDW-SD tends to follow average cell size, and its range differs between analysers.
