code: full_blood_count
name: Full blood count
sentence_name: blood count
source:
  title: Complete Blood Count (CBC)
  publisher: MedlinePlus (US National Library of Medicine)
  url: https://medlineplus.gov/lab-tests/complete-blood-count-cbc/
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
    explanation:
      measures: The white blood cell count is the total number of infection-fighting cells in a set amount of blood.
      high: A high white cell count most often relates to a recent infection, inflammation, smoking or physical stress.
      low: A low white cell count can follow a viral illness or some medicines, and some healthy people naturally run low.
      influences: Hard exercise, pregnancy and steroid medicines can raise the white cell count for a time.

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
    explanation:
      measures: Platelets are tiny cell fragments that plug cuts and help your blood to clot.
      high: A high platelet count often follows infection, inflammation, surgery or low iron, and less often relates to the bone marrow making too many.
      low: A low platelet count can relate to a viral infection such as dengue, some medicines, a liver condition or the immune system clearing platelets early.
      influences: Platelets sometimes clump in the sample tube and read falsely low, which a repeat test can check.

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
    explanation:
      measures: MPV is the average size of your platelets, and younger platelets tend to be larger.
      high: A high MPV can mean that the body is replacing platelets quickly, and it is read together with the platelet count.
      low: A low MPV means smaller platelets, which seldom matters when the platelet count is in range.
      influences: Platelets swell in the sample tube, so MPV creeps up the longer blood waits to be tested.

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
    explanation:
      measures: PDW shows how much your platelets differ from one another in size.
      high: A high PDW means a mix of young and old platelets, which can relate to inflammation or faster platelet turnover.
      low: A low PDW means your platelets are uniform in size, which rarely matters by itself.
      influences: Analysers work out PDW in different ways, so results from two labs may not be comparable.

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
    explanation:
      measures: Plateletcrit is the share of your blood's volume that platelets take up.
      high: A high plateletcrit usually mirrors a high platelet count, as can happen with inflammation or low iron.
      low: A low plateletcrit usually mirrors a low platelet count, which is the more useful number of the two.
      influences: Plateletcrit is calculated from platelet number and size, so clumping in the tube lowers it.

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
    explanation:
      measures: The platelet large cell ratio is the share of your platelets that are bigger than usual.
      high: A high platelet large cell ratio suggests more young platelets, as when the body is replacing them quickly.
      low: A low platelet large cell ratio means few large platelets, and is often seen when the platelet count is on the high side.
      influences: The platelet large cell ratio rises when a sample stands for some hours before testing.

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
    explanation:
      measures: The neutrophil percentage is the share of your white cells that respond first to bacteria and injury.
      high: A high neutrophil percentage can relate to a bacterial infection, inflammation or physical stress.
      low: A low neutrophil percentage is common during or after a viral illness, when lymphocytes take up a larger share.
      influences: The neutrophil percentage moves whenever other white cells do, so the absolute count is the steadier guide.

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
    explanation:
      measures: The lymphocyte percentage is the share of your white cells that fight viruses and make antibodies.
      high: A high lymphocyte percentage often relates to a recent viral infection, or simply to having fewer neutrophils.
      low: A low lymphocyte percentage often reflects a rise in neutrophils during stress or infection.
      influences: A recent cold, a vaccination or steroid medicines can shift the lymphocyte percentage for days to weeks.

  - code: monocytes_percent
    name: Monocytes (%)
    sentence_name: monocyte percentage
    specimen: blood
    loinc: 5905-5
    aliases: [Monocytes (%), Monocytes, Monocyte, Monos, Mono, Mon, Monocytes Percent, Monocytes Percentage,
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
    explanation:
      measures: The monocyte percentage is the share of your white cells that clear away germs and worn-out cells.
      high: A high monocyte percentage is often seen while recovering from an infection, and sometimes with ongoing inflammation.
      low: A low monocyte percentage on a single test rarely has any health meaning.
      influences: Monocytes are few in number, so small changes in other white cells can swing their percentage.

  - code: eosinophils_percent
    name: Eosinophils (%)
    sentence_name: eosinophil percentage
    specimen: blood
    loinc: 713-8
    aliases: [Eosinophils (%), Eosinophils, Eosinophil, Eos, Eosino, Eo, Eosinophils Percent, Eosinophils Percentage,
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
    explanation:
      measures: The eosinophil percentage is the share of your white cells that take part in allergies and defence against parasites.
      high: A high eosinophil percentage commonly relates to allergic rhinitis, eczema or asthma.
      low: A low eosinophil percentage, even zero, is common in healthy people.
      influences: Contact with dust mites or other allergy triggers can lift the eosinophil percentage.

  - code: basophils_percent
    name: Basophils (%)
    sentence_name: basophil percentage
    specimen: blood
    loinc: 706-2
    aliases: [Basophils (%), Basophils, Basophil, Basos, Baso, Bas, Basophils Percent, Basophils Percentage,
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
    explanation:
      measures: The basophil percentage is the share of your white cells that release histamine in allergic reactions.
      high: A high basophil percentage can relate to allergy, inflammation or an underactive thyroid.
      low: A basophil percentage at or near zero is usual, as these are the rarest white cells.
      influences: So few basophils are counted that one or two extra cells can change their percentage noticeably.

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
    explanation:
      measures: The immature granulocyte percentage is the share of your white cells that left the bone marrow before they were fully grown.
      high: A high immature granulocyte percentage usually means the marrow is responding to an infection or inflammation.
      low: An immature granulocyte percentage near zero is what labs expect to see.
      influences: Pregnancy and steroid medicines can raise the immature granulocyte percentage.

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
    explanation:
      measures: The neutrophil count is the number of white cells that form your first defence against bacteria.
      high: A high neutrophil count can relate to infection, inflammation, an injury or smoking.
      low: A low neutrophil count can follow a viral illness or some medicines, and is a harmless inherited pattern in some people.
      influences: Strenuous exercise, stress and steroid medicines can raise the neutrophil count within hours.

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
    explanation:
      measures: The lymphocyte count is the number of white cells that recognise viruses and remember past infections.
      high: A high lymphocyte count most often follows a viral infection, and doctors look further if it stays high for months.
      low: A low lymphocyte count can relate to a recent illness, steroid medicines, undernutrition or an immune condition.
      influences: The lymphocyte count is naturally higher in children and tends to drift down with age.

  - code: monocytes_absolute
    name: Monocytes (absolute)
    sentence_name: monocyte count
    specimen: blood
    loinc: 742-7
    aliases: [Monocytes (absolute), Monocytes, Absolute Monocytes, Monocytes Absolute, Abs Monocytes, Monocytes Abs,
      Monocyte, Absolute Monocyte, Monocyte Absolute, Abs Monocyte, Monocyte Abs, Monos, Absolute Monos,
      Monos Absolute, Abs Monos, Monos Abs, Mono, Absolute Mono, Mono Absolute, Abs Mono, Mono Abs, Mon, Absolute Mon,
      Mon Absolute, Abs Mon, Mon Abs, Monocytes Count, Absolute Monocytes Count, Abs Monocytes Count,
      Monocytes Absolute Count, Monocyte Count, Absolute Monocyte Count, Abs Monocyte Count, Monocyte Absolute Count,
      AMC]
    canonical_unit: 10^9/L
    other_units: [{unit: 10^3/uL, factor: 1}, {unit: /uL, factor: 0.001}, {unit: G/L, factor: 1}]
    direction: range
    default_range: {low: 0.2, high: 1}
    plausible_range: {low: 0, high: 60}
    source:
      title: Blood Differential
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/blood-differential/
    explanation:
      measures: The monocyte count is the number of white cells that move into tissues to clean up germs and damage.
      high: A high monocyte count can relate to recovery from an infection or to longer-lasting inflammation.
      low: A low monocyte count seldom matters unless other blood counts are low too.
      influences: Smoking and a hard workout before the test can lift the monocyte count.

  - code: eosinophils_absolute
    name: Eosinophils (absolute)
    sentence_name: eosinophil count
    specimen: blood
    loinc: 711-2
    aliases: [Eosinophils (absolute), Eosinophils, Absolute Eosinophils, Eosinophils Absolute, Abs Eosinophils,
      Eosinophils Abs, Eosinophil, Absolute Eosinophil, Eosinophil Absolute, Abs Eosinophil, Eosinophil Abs, Eos,
      Absolute Eos, Eos Absolute, Abs Eos, Eos Abs, Eosino, Absolute Eosino, Eosino Absolute, Abs Eosino, Eosino Abs,
      Eo, Absolute Eo, Eo Absolute, Abs Eo, Eo Abs, Eosinophils Count, Absolute Eosinophils Count,
      Abs Eosinophils Count, Eosinophils Absolute Count, Eosinophil Count, Absolute Eosinophil Count,
      Abs Eosinophil Count, Eosinophil Absolute Count, AEC]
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
    explanation:
      measures: The eosinophil count is the number of white cells that react to allergens and parasites.
      high: A high eosinophil count can relate to allergies, asthma, a reaction to a medicine or a parasite picked up while travelling.
      low: A low eosinophil count is usual and needs no explanation on its own.
      influences: The eosinophil count varies through the day and drops with steroid medicines.

  - code: basophils_absolute
    name: Basophils (absolute)
    sentence_name: basophil count
    specimen: blood
    loinc: 704-7
    aliases: [Basophils (absolute), Basophils, Absolute Basophils, Basophils Absolute, Abs Basophils, Basophils Abs,
      Basophil, Absolute Basophil, Basophil Absolute, Abs Basophil, Basophil Abs, Basos, Absolute Basos,
      Basos Absolute, Abs Basos, Basos Abs, Baso, Absolute Baso, Baso Absolute, Abs Baso, Baso Abs, Bas, Absolute Bas,
      Bas Absolute, Abs Bas, Bas Abs, Basophils Count, Absolute Basophils Count, Abs Basophils Count,
      Basophils Absolute Count, Basophil Count, Absolute Basophil Count, Abs Basophil Count, Basophil Absolute Count]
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
    explanation:
      measures: The basophil count is the number of a rare type of white cell that helps to start allergic responses.
      high: A high basophil count can relate to allergy or long-term inflammation, and rarely to an overactive bone marrow.
      low: A very low basophil count is found in many healthy people.
      influences: Analysers count basophils less precisely than other cells, especially in an older sample.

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
    explanation:
      measures: The immature granulocyte count is the number of young white cells that have entered the blood early.
      high: A high immature granulocyte count can relate to infection, inflammation or recovery from surgery.
      low: An immature granulocyte count of zero is usual, because these cells normally stay in the bone marrow.
      influences: Medicines that stimulate the bone marrow, and late pregnancy, can lift the immature granulocyte count.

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
    explanation:
      measures: The nucleated red cell percentage is the number of very young red cells seen for every 100 white cells.
      high: A raised nucleated red cell percentage can mean the bone marrow is working hard, as after blood loss or with thalassaemia.
      low: A nucleated red cell percentage of zero is the usual result in adults.
      influences: The nucleated red cell percentage can be above zero in newborns, in pregnancy and after removal of the spleen.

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
    explanation:
      measures: The nucleated red cell count is the number of red cells released before they had finished maturing.
      high: A raised nucleated red cell count can relate to marked anaemia, low oxygen or strain on the bone marrow, and is worth showing to a doctor.
      low: Healthy adults usually have no nucleated red cells in their blood.
      influences: Analysers sometimes mistake other particles for nucleated red cells, so labs may confirm the count under a microscope.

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
    explanation:
      measures: The reticulocyte percentage is the share of your red cells that were made in the last day or two.
      high: A high reticulocyte percentage shows the body replacing red cells faster, as after bleeding or when red cells break down early.
      low: A low reticulocyte percentage can relate to a shortage of iron, vitamin B12 or folate slowing red cell production.
      influences: The reticulocyte percentage looks higher than it really is when the total number of red cells is low.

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
    explanation:
      measures: The reticulocyte count is the number of newly made red cells, which shows how active your bone marrow is.
      high: A high reticulocyte count can relate to recent blood loss or to a good response to treatment for anaemia.
      low: A low reticulocyte count can relate to missing nutrients, a kidney condition or a less active bone marrow.
      influences: Donating blood or a stay at altitude can raise the reticulocyte count for a few weeks.
