- code: urine_red_cells_per_hpf
  name: Urine red cells (per field)
  sentence_name: urine red cell count
  specimen: urine
  loinc: 13945-1
  aliases: [Urine red cells (per field), RBC, RBCs, Red Blood Cells, Red Blood Cell, Red Cells, Erythrocytes,
    Urine RBC, "RBC, Urine", Urine Red Blood Cells, Urine Red Cells, Urine Erythrocytes]
  canonical_unit: /HPF
  direction: lower_better
  benign_flags: [low]
  default_range: {low: 0, high: 2}
  plausible_range: {low: 0, high: 2000}
  qualitative_scheme: trace_allowed
  source:
    title: Blood in Urine
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/blood-in-urine/
  explanation:
    measures: Urine red cells per field is the number of red blood cells seen in one microscope view of your urine.
    high: Extra red cells under the microscope can relate to infection, stones or a kidney or bladder condition, and are worth rechecking with a doctor.
    low: Seeing no red cells, or only one or two in a microscope field, is usual.
    influences: Collecting urine during a period or after a long run can add red cells to each field.

- code: urine_white_cells_per_hpf
  name: Urine white cells (per field)
  sentence_name: urine white cell count
  specimen: urine
  loinc: 5821-4
  aliases: [Urine white cells (per field), WBC, WBCs, White Blood Cells, White Blood Cell, White Cells, Pus Cells,
    Leucocytes, Leukocytes, Urine WBC, "WBC, Urine", Urine White Blood Cells, Urine White Cells, Urine Pus Cells,
    Pus Cells (WBC), Leucocytes (Pus Cells)]
  canonical_unit: /HPF
  direction: lower_better
  benign_flags: [low]
  default_range: {low: 0, high: 5}
  plausible_range: {low: 0, high: 2000}
  qualitative_scheme: trace_allowed
  explanation:
    measures: Urine white cells per field, also called pus cells, is the number of infection-fighting cells in one microscope view.
    high: Extra white cells under the microscope most often relate to a urine infection, and sometimes to stones or irritation.
    low: A few white cells in a microscope field of urine are normal.
    influences: White cells from the skin or vagina can raise the count per field if the sample was not caught midstream.

- code: urine_epithelial_cells_per_hpf
  name: Urine epithelial cells (per field)
  sentence_name: urine epithelial cell count
  specimen: urine
  loinc: 5787-7
  aliases: [Urine epithelial cells (per field), Epithelial Cells, Epithelial Cell, Epithelial, Epith Cells,
    Epi Cells, Squamous Epithelial Cells, Squamous Epithelial, Squamous Cells, Epithelial Cells (non renal),
    Urine Epithelial Cells]
  canonical_unit: /HPF
  assay_units: [/LPF]
  direction: lower_better
  benign_flags: [low]
  default_range: {low: 0, high: 5}
  plausible_range: {low: 0, high: 500}
  qualitative_scheme: trace_allowed
  source:
    title: Epithelial Cells in Urine
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/epithelial-cells-in-urine/
  explanation:
    measures: Urine epithelial cells per field counts the lining and skin cells seen in one microscope view.
    high: Many epithelial cells under the microscope usually mean skin cells got into the sample, rather than a health problem.
    low: Few or no epithelial cells in a field suggests a cleanly collected sample.
    influences: Wiping first and catching urine midstream lowers the epithelial cells seen per field.

- code: urine_red_cells_per_ul
  name: Urine red cells (per microlitre)
  sentence_name: urine red cell count
  specimen: urine
  loinc: 30391-7
  aliases: [Urine red cells (per microlitre), RBC, RBCs, Red Blood Cells, Red Blood Cell, Red Cells, Erythrocytes,
    Urine RBC, "RBC, Urine", Urine Red Blood Cells, Urine Red Cells, Urine Erythrocytes]
  canonical_unit: /uL
  other_units: [{unit: 10^6/L, factor: 1}]
  direction: lower_better
  benign_flags: [low]
  default_range: {low: 0, high: 13}
  plausible_range: {low: 0, high: 100000}
  qualitative_scheme: trace_allowed
  source:
    title: Blood in Urine
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/blood-in-urine/
  explanation:
    measures: Urine red cells per microlitre is a count of the red blood cells in a measured drop of urine.
    high: A high urine red cell count can come from anywhere between the kidneys and the bladder outlet, as with a stone or infection, and is usually repeated.
    low: A small number of red cells in each microlitre of urine is found in healthy people.
    influences: Menstrual blood, recent sex and strenuous exercise can raise the urine red cell count.

- code: urine_white_cells_per_ul
  name: Urine white cells (per microlitre)
  sentence_name: urine white cell count
  specimen: urine
  loinc: 30405-5
  aliases: [Urine white cells (per microlitre), WBC, WBCs, White Blood Cells, White Blood Cell, White Cells,
    Pus Cells, Leucocytes, Leukocytes, Urine WBC, "WBC, Urine", Urine White Blood Cells, Urine White Cells,
    Urine Pus Cells, Pus Cells (WBC), Leucocytes (Pus Cells)]
  canonical_unit: /uL
  other_units: [{unit: 10^6/L, factor: 1}]
  direction: lower_better
  benign_flags: [low]
  default_range: {low: 0, high: 10}
  plausible_range: {low: 0, high: 100000}
  qualitative_scheme: trace_allowed
  explanation:
    measures: Urine white cells per microlitre is a count of the immune cells in a measured drop of urine.
    high: A high urine white cell count points to inflammation in the urinary tract, commonly from an infection.
    low: A low urine white cell count is the expected finding.
    influences: Recent antibiotics can lower the urine white cell count, while discharge in the sample can raise it.

- code: urine_epithelial_cells_per_ul
  name: Urine epithelial cells (per microlitre)
  sentence_name: urine epithelial cell count
  specimen: urine
  loinc: 30383-4
  aliases: [Urine epithelial cells (per microlitre), Epithelial Cells, Epithelial Cell, Epithelial, Epith Cells,
    Epi Cells, Squamous Epithelial Cells, Squamous Epithelial, Squamous Cells, Epithelial Cells (non renal),
    Urine Epithelial Cells]
  canonical_unit: /uL
  other_units: [{unit: 10^6/L, factor: 1}]
  direction: lower_better
  benign_flags: [low]
  default_range: {low: 0, high: 10}
  plausible_range: {low: 0, high: 10000}
  qualitative_scheme: trace_allowed
  source:
    title: Epithelial Cells in Urine
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/epithelial-cells-in-urine/
  explanation:
    measures: Urine epithelial cells per microlitre is a count of cells shed from the urinary tract lining and nearby skin.
    high: A high urine epithelial cell count mostly reflects how the sample was collected, and can make other urine results less reliable.
    low: A low urine epithelial cell count is normal, as the lining sheds a few cells every day.
    influences: The first part of the stream carries the most epithelial cells into a urine sample.

- code: urine_casts
  name: Urine casts
  sentence_name: urine cast result
  specimen: urine
  loinc: 24124-0
  aliases: [Urine casts, Casts, Cast, "Casts, Urine", Urinary Casts]
  assay_units: [/LPF, /HPF, /uL]
  direction: lower_better
  benign_flags: [low]
  qualitative_scheme: negative_expected
  explanation:
    measures: Urine casts are tiny tube-shaped moulds of protein or cells that form inside the kidneys.
    high: Clear, or hyaline, casts in urine are often harmless, while casts containing cells can relate to a kidney condition.
    low: Finding no casts in urine is the usual result.
    influences: Dehydration, hard exercise and water tablets can produce a few clear urine casts.

- code: urine_crystals
  name: Urine crystals
  sentence_name: urine crystal result
  specimen: urine
  loinc: 49755-2
  aliases: [Urine crystals, Crystals, Crystal, "Crystals, Urine", Urinary Crystals]
  assay_units: [/HPF, /LPF, /uL]
  direction: lower_better
  benign_flags: [low]
  qualitative_scheme: trace_allowed
  source:
    title: Crystals in Urine
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/crystals-in-urine/
  explanation:
    measures: Urine crystals are specks that form when minerals in urine come out of solution.
    high: Crystals in urine are common in healthy people, though large amounts or certain types can relate to kidney stones.
    low: Few or no crystals in urine is an ordinary finding.
    influences: Drinking little, foods such as spinach, and a sample that has cooled all encourage urine crystals.

- code: urine_bacteria
  name: Urine bacteria
  sentence_name: urine bacteria result
  specimen: urine
  loinc: 25145-4
  aliases: [Urine bacteria, Bacteria, "Bacteria, Urine", Micro-organisms, Microorganisms, Organisms]
  assay_units: [/HPF, /uL]
  direction: lower_better
  benign_flags: [low]
  qualitative_scheme: trace_allowed
  explanation:
    measures: The urine bacteria result shows whether any bacteria were seen in the sample.
    high: Bacteria in urine can relate to an infection when there are symptoms or white cells too, and otherwise often come from the skin.
    low: Few or no bacteria in urine is what a clean, fresh sample usually shows.
    influences: Bacteria multiply quickly in urine that is left at room temperature.

- code: urine_yeast
  name: Urine yeast
  sentence_name: urine yeast result
  specimen: urine
  loinc: 32356-8
  aliases: [Urine yeast, Yeast, Yeasts, Yeast Cells, Budding Yeast, "Yeast, Urine"]
  assay_units: [/HPF, /uL]
  direction: lower_better
  benign_flags: [low]
  qualitative_scheme: negative_expected
  explanation:
    measures: The urine yeast result shows whether yeast cells such as Candida were seen under the microscope.
    high: Yeast in urine often comes from the skin or from vaginal thrush, and less often from the bladder.
    low: No yeast in urine is the expected result.
    influences: Recent antibiotics and high blood sugar make yeast in urine more likely.

- code: urine_mucus
  name: Urine mucus
  sentence_name: urine mucus
  specimen: urine
  loinc: 8247-9
  aliases: [Urine mucus, Mucus, Mucous, Mucus Threads, Mucous Threads, Mucus Thread, "Mucus, Urine"]
  assay_units: [/LPF, /HPF]
  direction: lower_better
  benign_flags: [low]
  qualitative_scheme: trace_allowed
  explanation:
    measures: Urine mucus is the slippery coating from the lining of the urinary tract, seen as fine threads.
    high: A lot of mucus in urine can relate to irritation or infection, but often comes from normal discharge.
    low: A little mucus in urine, or none, is normal.
    influences: The point in the menstrual cycle and the way the sample was caught affect urine mucus.
