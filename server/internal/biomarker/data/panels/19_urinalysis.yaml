code: urinalysis
name: Urine tests
sentence_name: urine test
source:
  title: Urinalysis
  publisher: MedlinePlus (US National Library of Medicine)
  url: https://medlineplus.gov/ency/article/003579.htm
biomarkers:
  - code: urine_colour
    name: Urine colour
    sentence_name: urine colour
    specimen: urine
    loinc: 5778-6
    aliases: [Urine colour, Colour, Color, Urine Color, "Colour, Urine", "Color, Urine"]
    direction: range
    qualitative_scheme: appearance

  - code: urine_appearance
    name: Urine appearance
    sentence_name: urine appearance
    specimen: urine
    loinc: 5767-9
    aliases: [Urine appearance, Appearance, Clarity, Transparency, Turbidity, Urine Clarity, "Appearance, Urine",
      "Clarity, Urine"]
    direction: range
    qualitative_scheme: appearance

  - code: urine_ph
    name: Urine pH
    sentence_name: urine pH
    specimen: urine
    loinc: 5803-2
    aliases: [Urine pH, pH, "pH, Urine", Reaction, Reaction (pH), pH (Reaction), Urinary pH]
    canonical_unit: pH
    direction: range
    default_range: {low: 4.5, high: 8}
    plausible_range: {low: 3.5, high: 10}
    source:
      title: Urine pH test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/ency/article/003583.htm

  - code: urine_specific_gravity
    name: Urine specific gravity
    sentence_name: urine specific gravity
    specimen: urine
    loinc: 5811-5
    aliases: [Urine specific gravity, Specific Gravity, SG, S.G., Sp. Gravity, Sp. Gr., Spec. Gravity, Urine SG,
      "Specific Gravity, Urine", Relative Density]
    canonical_unit: ratio
    direction: range
    default_range: {low: 1.003, high: 1.03}
    plausible_range: {low: 1, high: 1.07}
    source:
      title: Urine specific gravity test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/ency/article/003587.htm

  - code: urine_protein
    name: Urine protein (dipstick)
    sentence_name: urine protein
    specimen: urine
    loinc: 20454-5
    aliases: [Urine protein (dipstick), Protein, Proteins, Urine Protein, Urinary Protein, "Protein, Urine", Albumin,
      Protein (Albumin)]
    assay_units: [mg/dL, g/L]
    direction: lower_better
    benign_flags: [low]
    qualitative_scheme: negative_expected
    source:
      title: Protein in Urine
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/protein-in-urine/

  - code: urine_glucose
    name: Urine glucose (dipstick)
    sentence_name: urine glucose
    specimen: urine
    loinc: 25428-4
    aliases: [Urine glucose (dipstick), Glucose, Sugar, Urine Glucose, Urine Sugar, Urinary Glucose, "Glucose, Urine",
      Sugar (Glucose)]
    assay_units: [mg/dL, mmol/L]
    direction: lower_better
    benign_flags: [low]
    qualitative_scheme: negative_expected
    source:
      title: Glucose in Urine Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/glucose-in-urine-test/

  - code: urine_ketones
    name: Urine ketones
    sentence_name: urine ketone result
    specimen: urine
    loinc: 2514-8
    aliases: [Urine ketones, Ketones, Ketone, Ketone Bodies, Urine Ketone, "Ketones, Urine", Acetone]
    assay_units: [mg/dL, mmol/L]
    direction: lower_better
    benign_flags: [low]
    qualitative_scheme: negative_expected
    source:
      title: Ketones in Urine
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/ketones-in-urine/

  - code: urine_blood
    name: Urine blood (dipstick)
    sentence_name: urine blood result
    specimen: urine
    loinc: 5794-3
    aliases: [Urine blood (dipstick), Blood, Urine Blood, "Blood, Urine", Occult Blood, Urine Occult Blood,
      Haemoglobin, Hemoglobin, Blood (Haemoglobin), Erythrocytes]
    assay_units: [/uL, mg/dL]
    direction: lower_better
    benign_flags: [low]
    qualitative_scheme: negative_expected
    source:
      title: Blood in Urine
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/blood-in-urine/

  - code: urine_nitrite
    name: Urine nitrite
    sentence_name: urine nitrite
    specimen: urine
    loinc: 5802-4
    aliases: [Urine nitrite, Nitrite, Nitrites, "Nitrite, Urine", Urine Nitrites]
    direction: lower_better
    benign_flags: [low]
    qualitative_scheme: negative_expected
    source:
      title: Nitrites in Urine
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/nitrites-in-urine/

  - code: urine_leucocyte_esterase
    name: Urine leucocyte esterase
    sentence_name: urine leucocyte esterase
    specimen: urine
    loinc: 5799-2
    aliases: [Urine leucocyte esterase, Leucocyte Esterase, Leukocyte Esterase, Leucocytes Esterase,
      Leukocytes Esterase, WBC Esterase, Leuk Esterase, Urine Leukocyte Esterase, Leucocytes, Leukocytes, Leucocyte,
      Leukocyte, Urine Leucocytes, Urine Leukocytes]
    assay_units: [/uL]
    direction: lower_better
    benign_flags: [low]
    qualitative_scheme: negative_expected

  - code: urine_bilirubin
    name: Urine bilirubin
    sentence_name: urine bilirubin
    specimen: urine
    loinc: 5770-3
    aliases: [Urine bilirubin, Bilirubin, "Bilirubin, Urine", Urinary Bilirubin, Bile Pigments, Bile Pigment]
    assay_units: [mg/dL, umol/L]
    direction: lower_better
    benign_flags: [low]
    qualitative_scheme: negative_expected
    source:
      title: Bilirubin in Urine
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/bilirubin-in-urine/

  - code: urine_urobilinogen
    name: Urine urobilinogen
    sentence_name: urine urobilinogen
    specimen: urine
    loinc: 5818-0
    aliases: [Urine urobilinogen, Urobilinogen, "Urobilinogen, Urine", "Urobilinogen, Semi-Qn", UBG]
    assay_units: [mg/dL, EU/dL, umol/L]
    direction: range
    benign_flags: [low]
    qualitative_scheme: trace_allowed
    source:
      title: Urobilinogen in Urine
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/urobilinogen-in-urine/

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
