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
    sentence_name: Urine colour
    specimen: urine
    loinc: 5778-6
    aliases: [Urine colour]
    direction: range

  - code: urine_appearance
    name: Urine appearance
    sentence_name: Urine appearance
    specimen: urine
    loinc: 5767-9
    aliases: [Urine appearance]
    direction: range

  - code: urine_ph
    name: Urine pH
    sentence_name: Urine pH
    specimen: urine
    loinc: 5803-2
    aliases: [Urine pH]
    canonical_unit: pH
    direction: range
    source:
      title: Urine pH test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/ency/article/003583.htm

  - code: urine_specific_gravity
    name: Urine specific gravity
    sentence_name: Urine specific gravity
    specimen: urine
    loinc: 5811-5
    aliases: [Urine specific gravity]
    canonical_unit: ratio
    direction: range
    source:
      title: Urine specific gravity test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/ency/article/003587.htm

  - code: urine_protein
    name: Urine protein (dipstick)
    sentence_name: Urine protein (dipstick)
    specimen: urine
    loinc: 20454-5
    aliases: [Urine protein (dipstick)]
    direction: range
    source:
      title: Protein in Urine
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/protein-in-urine/

  - code: urine_glucose
    name: Urine glucose (dipstick)
    sentence_name: Urine glucose (dipstick)
    specimen: urine
    loinc: 25428-4
    aliases: [Urine glucose (dipstick)]
    direction: range
    source:
      title: Glucose in Urine Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/glucose-in-urine-test/

  - code: urine_ketones
    name: Urine ketones
    sentence_name: Urine ketones
    specimen: urine
    loinc: 2514-8
    aliases: [Urine ketones]
    direction: range
    source:
      title: Ketones in Urine
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/ketones-in-urine/

  - code: urine_blood
    name: Urine blood (dipstick)
    sentence_name: Urine blood (dipstick)
    specimen: urine
    loinc: 5794-3
    aliases: [Urine blood (dipstick)]
    direction: range
    source:
      title: Blood in Urine
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/blood-in-urine/

  - code: urine_nitrite
    name: Urine nitrite
    sentence_name: Urine nitrite
    specimen: urine
    loinc: 5802-4
    aliases: [Urine nitrite]
    direction: range
    source:
      title: Nitrites in Urine
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/nitrites-in-urine/

  - code: urine_leucocyte_esterase
    name: Urine leucocyte esterase
    sentence_name: Urine leucocyte esterase
    specimen: urine
    loinc: 5799-2
    aliases: [Urine leucocyte esterase]
    direction: range

  - code: urine_bilirubin
    name: Urine bilirubin
    sentence_name: Urine bilirubin
    specimen: urine
    loinc: 5770-3
    aliases: [Urine bilirubin]
    direction: range
    source:
      title: Bilirubin in Urine
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/bilirubin-in-urine/

  - code: urine_urobilinogen
    name: Urine urobilinogen
    sentence_name: Urine urobilinogen
    specimen: urine
    loinc: 5818-0
    aliases: [Urine urobilinogen]
    direction: range
    source:
      title: Urobilinogen in Urine
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/urobilinogen-in-urine/

  - code: urine_red_cells_per_hpf
    name: Urine red cells (per field)
    sentence_name: Urine red cells (per field)
    specimen: urine
    loinc: 13945-1
    aliases: [Urine red cells (per field)]
    canonical_unit: /HPF
    direction: range
    source:
      title: Blood in Urine
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/blood-in-urine/

  - code: urine_white_cells_per_hpf
    name: Urine white cells (per field)
    sentence_name: Urine white cells (per field)
    specimen: urine
    loinc: 5821-4
    aliases: [Urine white cells (per field)]
    canonical_unit: /HPF
    direction: range

  - code: urine_epithelial_cells_per_hpf
    name: Urine epithelial cells (per field)
    sentence_name: Urine epithelial cells (per field)
    specimen: urine
    loinc: 5787-7
    aliases: [Urine epithelial cells (per field)]
    canonical_unit: /HPF
    direction: range
    source:
      title: Epithelial Cells in Urine
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/epithelial-cells-in-urine/

  - code: urine_red_cells_per_ul
    name: Urine red cells (per microlitre)
    sentence_name: Urine red cells (per microlitre)
    specimen: urine
    loinc: 30391-7
    aliases: [Urine red cells (per microlitre)]
    canonical_unit: /uL
    other_units: [{unit: 10^6/L, factor: 1}]
    direction: range
    source:
      title: Blood in Urine
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/blood-in-urine/

  - code: urine_white_cells_per_ul
    name: Urine white cells (per microlitre)
    sentence_name: Urine white cells (per microlitre)
    specimen: urine
    loinc: 30405-5
    aliases: [Urine white cells (per microlitre)]
    canonical_unit: /uL
    other_units: [{unit: 10^6/L, factor: 1}]
    direction: range

  - code: urine_epithelial_cells_per_ul
    name: Urine epithelial cells (per microlitre)
    sentence_name: Urine epithelial cells (per microlitre)
    specimen: urine
    loinc: 30383-4
    aliases: [Urine epithelial cells (per microlitre)]
    canonical_unit: /uL
    other_units: [{unit: 10^6/L, factor: 1}]
    direction: range
    source:
      title: Epithelial Cells in Urine
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/epithelial-cells-in-urine/

  - code: urine_casts
    name: Urine casts
    sentence_name: Urine casts
    specimen: urine
    loinc: 24124-0
    aliases: [Urine casts]
    direction: range

  - code: urine_crystals
    name: Urine crystals
    sentence_name: Urine crystals
    specimen: urine
    loinc: 49755-2
    aliases: [Urine crystals]
    direction: range
    source:
      title: Crystals in Urine
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/crystals-in-urine/

  - code: urine_bacteria
    name: Urine bacteria
    sentence_name: Urine bacteria
    specimen: urine
    loinc: 25145-4
    aliases: [Urine bacteria]
    direction: range
