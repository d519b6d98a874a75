- code: white_cell_count
  name: White blood cell count
  sentence_name: white blood cell count
  specimen: blood
  loinc: 6690-2
  aliases: [White blood cell count, WBC, WBCs, WBC Count, WCC, White Cell Count, White Cells, White Blood Cells,
    White Blood Cell, White Blood Count, White Blood Cells Count, Total WBC, Total WBC Count,
    Total White Cell Count, Total White Count, Total White Blood Cell Count, Total White Cells, TWBC, TWC, TLC,
    Total Leucocyte Count, Total Leukocyte Count, Total Leucocytes Count, Leucocytes, Leukocytes, Leucocyte Count,
    Leukocyte Count, Total Count (WBC), White Blood Cell (WBC) Count, Total White]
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

- code: neutrophils_percent
  name: Neutrophils (%)
  sentence_name: neutrophil percentage
  specimen: blood
  loinc: 770-8
  aliases: [Neutrophils (%), Neutrophils, Neutrophil, Neut, Neu, Neuts, Polymorphs, Polys, Segmented Neutrophils,
    Neutrophils Percent, Neutrophils Percentage, Neutrophils Relative, Relative Neutrophils, Neutrophils Count,
    Neutrophil Percent, Neutrophil Percentage, Neutrophil Relative, Relative Neutrophil, Neutrophil Count, Segs,
    "Neutrophils, Segmented", Polymorphonuclear Cells, PMN,
    Neutrophil Granulocytes, Segmenters, Neutro]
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
    Eosinophil Relative, Relative Eosinophil, Eosinophil Count, Eosins]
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
    Abs Neutrophil Count, Neutrophil Absolute Count, ANC,
    Neutrophil Granulocytes, Neutro]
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
    low: A mildly low neutrophil count can relate to a recent virus, a medicine or a harmless inherited pattern, while a very low one makes infections easier to catch.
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
    Abs Eosinophil Count, Eosinophil Absolute Count, AEC, Eosins]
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
