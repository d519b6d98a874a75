code: liver
name: Liver function
sentence_name: liver
source:
  title: How to Understand Your Lab Results
  publisher: MedlinePlus (US National Library of Medicine)
  url: https://medlineplus.gov/lab-tests/how-to-understand-your-lab-results/
biomarkers:
  - code: alt
    name: Alanine aminotransferase (ALT, SGPT)
    sentence_name: Alanine aminotransferase (ALT, SGPT)
    specimen: serum_or_plasma
    loinc: 1742-6
    aliases: ["Alanine aminotransferase (ALT, SGPT)"]
    canonical_unit: U/L
    other_units: [{unit: IU/L, factor: 1}, {unit: ukat/L, factor: 60}]
    direction: range
    source:
      title: ALT Blood Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/alt-blood-test/

  - code: ast
    name: Aspartate aminotransferase (AST, SGOT)
    sentence_name: Aspartate aminotransferase (AST, SGOT)
    specimen: serum_or_plasma
    loinc: 1920-8
    aliases: ["Aspartate aminotransferase (AST, SGOT)"]
    canonical_unit: U/L
    other_units: [{unit: IU/L, factor: 1}, {unit: ukat/L, factor: 60}]
    direction: range
    source:
      title: AST Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/ast-test/

  - code: alkaline_phosphatase
    name: Alkaline phosphatase (ALP)
    sentence_name: Alkaline phosphatase (ALP)
    specimen: serum_or_plasma
    loinc: 6768-6
    aliases: [Alkaline phosphatase (ALP)]
    canonical_unit: U/L
    other_units: [{unit: IU/L, factor: 1}, {unit: ukat/L, factor: 60}]
    direction: range
    source:
      title: Alkaline Phosphatase
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/alkaline-phosphatase/

  - code: ggt
    name: Gamma-glutamyl transferase (GGT)
    sentence_name: Gamma-glutamyl transferase (GGT)
    specimen: serum_or_plasma
    loinc: 2324-2
    aliases: [Gamma-glutamyl transferase (GGT)]
    canonical_unit: U/L
    other_units: [{unit: IU/L, factor: 1}, {unit: ukat/L, factor: 60}]
    direction: range
    source:
      title: Gamma-glutamyl Transferase (GGT) Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/gamma-glutamyl-transferase-ggt-test/

  - code: bilirubin_total
    name: Total bilirubin
    sentence_name: Total bilirubin
    specimen: serum_or_plasma
    loinc: 14631-6
    aliases: [Total bilirubin]
    canonical_unit: umol/L
    other_units: [{unit: mg/dL, factor: 17.1}]
    direction: range
    source:
      title: Bilirubin Blood Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/bilirubin-blood-test/

  - code: bilirubin_direct
    name: Direct bilirubin
    sentence_name: Direct bilirubin
    specimen: serum_or_plasma
    loinc: 14629-0
    aliases: [Direct bilirubin]
    canonical_unit: umol/L
    other_units: [{unit: mg/dL, factor: 17.1}]
    direction: range
    source:
      title: Bilirubin Blood Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/bilirubin-blood-test/

  - code: bilirubin_indirect
    name: Indirect bilirubin
    sentence_name: Indirect bilirubin
    specimen: serum_or_plasma
    loinc: 14630-8
    aliases: [Indirect bilirubin]
    canonical_unit: umol/L
    other_units: [{unit: mg/dL, factor: 17.1}]
    direction: range
    source:
      title: Bilirubin Blood Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/bilirubin-blood-test/

  - code: total_protein
    name: Total protein
    sentence_name: Total protein
    specimen: serum_or_plasma
    loinc: 2885-2
    aliases: [Total protein]
    canonical_unit: g/L
    other_units: [{unit: g/dL, factor: 10}]
    direction: range
    source:
      title: Total Protein and Albumin/Globulin (A/G) Ratio
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/total-protein-and-albumin-globulin-a-g-ratio/

  - code: albumin
    name: Albumin
    sentence_name: Albumin
    specimen: serum_or_plasma
    loinc: 1751-7
    aliases: [Albumin]
    canonical_unit: g/L
    other_units: [{unit: g/dL, factor: 10}]
    direction: range
    source:
      title: Albumin Blood Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/albumin-blood-test/

  - code: globulin
    name: Globulin
    sentence_name: Globulin
    specimen: serum_or_plasma
    loinc: 10834-0
    aliases: [Globulin]
    canonical_unit: g/L
    other_units: [{unit: g/dL, factor: 10}]
    direction: range
    source:
      title: Total Protein and Albumin/Globulin (A/G) Ratio
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/total-protein-and-albumin-globulin-a-g-ratio/

  - code: albumin_globulin_ratio
    name: Albumin/globulin ratio
    sentence_name: Albumin/globulin ratio
    specimen: serum_or_plasma
    loinc: 1759-0
    aliases: [Albumin/globulin ratio]
    canonical_unit: ratio
    direction: range
    source:
      title: Total Protein and Albumin/Globulin (A/G) Ratio
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/total-protein-and-albumin-globulin-a-g-ratio/
