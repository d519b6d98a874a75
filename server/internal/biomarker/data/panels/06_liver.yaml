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
    sentence_name: ALT
    specimen: serum_or_plasma
    loinc: 1742-6
    aliases: ["Alanine aminotransferase (ALT, SGPT)", ALT, SGPT, GPT, ALAT, ALT (SGPT), SGPT (ALT), ALT/GPT, GPT/ALT,
      Alanine Aminotransferase, Alanine Amino Transferase, Alanine Transaminase, Alanine Transferase,
      Alanine Aminotransferase (ALT), Alanine Transaminase (ALT), Alanine Transaminase (SGPT),
      Alanine Aminotransferase Level, Glutamic Pyruvic Transaminase]
    canonical_unit: U/L
    other_units: [{unit: IU/L, factor: 1}, {unit: ukat/L, factor: 60}]
    direction: lower_better
    benign_flags: [low]
    female_range: {high: 35}
    male_range: {high: 50}
    plausible_range: {low: 1, high: 20000}
    source:
      title: ALT Blood Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/alt-blood-test/

  - code: ast
    name: Aspartate aminotransferase (AST, SGOT)
    sentence_name: AST
    specimen: serum_or_plasma
    loinc: 1920-8
    aliases: ["Aspartate aminotransferase (AST, SGOT)", AST, SGOT, GOT, ASAT, AST (SGOT), SGOT (AST), AST/GOT,
      GOT/AST, Aspartate Aminotransferase, Aspartate Amino Transferase, Aspartate Transaminase, Aspartate Transferase,
      Aspartate Aminotransferase (AST), Aspartate Transaminase (AST), Aspartate Transaminase (SGOT),
      Aspartate Aminotransferase Level, Glutamic Oxaloacetic Transaminase]
    canonical_unit: U/L
    other_units: [{unit: IU/L, factor: 1}, {unit: ukat/L, factor: 60}]
    direction: lower_better
    benign_flags: [low]
    female_range: {high: 35}
    male_range: {high: 40}
    plausible_range: {low: 1, high: 30000}
    source:
      title: AST Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/ast-test/

  - code: ast_alt_ratio
    name: AST/ALT ratio
    sentence_name: AST/ALT ratio
    specimen: serum_or_plasma
    loinc: 1916-6
    aliases: [AST/ALT ratio, AST/ALT, SGOT/SGPT, SGOT/SGPT Ratio, GOT/GPT Ratio, AST to ALT Ratio, De Ritis Ratio]
    canonical_unit: ratio
    direction: range
    benign_flags: [low]
    plausible_range: {low: 0.05, high: 30}
    source:
      title: AST Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/ast-test/

  - code: alkaline_phosphatase
    name: Alkaline phosphatase (ALP)
    sentence_name: alkaline phosphatase
    specimen: serum_or_plasma
    loinc: 6768-6
    aliases: [Alkaline phosphatase (ALP), ALP, ALKP, Alkaline Phosphatase, Alk Phos, Alk Phosphatase, Alkaline Phos,
      "Alkaline Phosphatase, Total", Total Alkaline Phosphatase, Alkaline Phosphatase Level]
    canonical_unit: U/L
    other_units: [{unit: IU/L, factor: 1}, {unit: ukat/L, factor: 60}]
    direction: range
    default_range: {low: 30, high: 130}
    plausible_range: {low: 3, high: 6000}
    source:
      title: Alkaline Phosphatase
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/alkaline-phosphatase/

  - code: ggt
    name: Gamma-glutamyl transferase (GGT)
    sentence_name: GGT
    specimen: serum_or_plasma
    loinc: 2324-2
    aliases: [Gamma-glutamyl transferase (GGT), GGT, GGTP, Gamma GT, G-GT, "γ-GT", Gamma-Glutamyl Transferase,
      Gamma-Glutamyltransferase, Gamma-Glutamyl Transpeptidase, G-Glutamyl Transferase, "γ-Glutamyl Transferase",
      Gamma GT (GGT), Gamma GTP, Gamma GT Level, Gamma-Glutamyl Transferase Level]
    canonical_unit: U/L
    other_units: [{unit: IU/L, factor: 1}, {unit: ukat/L, factor: 60}]
    direction: lower_better
    benign_flags: [low]
    female_range: {high: 40}
    male_range: {high: 60}
    plausible_range: {low: 1, high: 6000}
    source:
      title: Gamma-glutamyl Transferase (GGT) Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/gamma-glutamyl-transferase-ggt-test/

  - code: bilirubin_total
    name: Total bilirubin
    sentence_name: total bilirubin
    specimen: serum_or_plasma
    loinc: 14631-6
    aliases: [Total bilirubin, Bilirubin, "Bilirubin, Total", T. Bilirubin, T. Bili, T. Bil, TBil, TBili, Total Bili,
      Bili Total, Bilirubin (T), Bilirubin Level, Total Bilirubin Level]
    canonical_unit: umol/L
    other_units: [{unit: mg/dL, factor: 17.1}]
    direction: range
    benign_flags: [low]
    default_range: {high: 21}
    plausible_range: {low: 0, high: 1200}
    critical_limits: {high: 171}
    source:
      title: Bilirubin Blood Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/bilirubin-blood-test/

  - code: bilirubin_direct
    name: Direct bilirubin
    sentence_name: direct bilirubin
    specimen: serum_or_plasma
    loinc: 14629-0
    aliases: [Direct bilirubin, "Bilirubin, Direct", Conjugated Bilirubin, "Bilirubin, Conjugated", D. Bilirubin,
      D. Bili, D. Bil, DBil, Direct Bili, Bilirubin (D), Bilirubin Conjugated (Direct)]
    canonical_unit: umol/L
    other_units: [{unit: mg/dL, factor: 17.1}]
    direction: range
    benign_flags: [low]
    default_range: {high: 7}
    plausible_range: {low: 0, high: 800}
    source:
      title: Bilirubin Blood Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/bilirubin-blood-test/

  - code: bilirubin_indirect
    name: Indirect bilirubin
    sentence_name: indirect bilirubin
    specimen: serum_or_plasma
    loinc: 14630-8
    aliases: [Indirect bilirubin, "Bilirubin, Indirect", Unconjugated Bilirubin, "Bilirubin, Unconjugated",
      I. Bilirubin, IBil, Indirect Bili, Bilirubin Unconjugated (Indirect)]
    canonical_unit: umol/L
    other_units: [{unit: mg/dL, factor: 17.1}]
    direction: range
    benign_flags: [low]
    default_range: {high: 19}
    plausible_range: {low: 0, high: 800}
    source:
      title: Bilirubin Blood Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/bilirubin-blood-test/

  - code: total_protein
    name: Total protein
    sentence_name: total protein
    specimen: serum_or_plasma
    loinc: 2885-2
    aliases: [Total protein, "Protein, Total", Total Proteins, "Proteins, Total", Protein, T. Protein, TP,
      Tot Protein, Total Protein Level]
    canonical_unit: g/L
    other_units: [{unit: g/dL, factor: 10}]
    direction: range
    default_range: {low: 60, high: 83}
    plausible_range: {low: 15, high: 170}
    source:
      title: Total Protein and Albumin/Globulin (A/G) Ratio
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/total-protein-and-albumin-globulin-a-g-ratio/

  - code: albumin
    name: Albumin
    sentence_name: albumin
    specimen: serum_or_plasma
    loinc: 1751-7
    aliases: [Albumin, Alb, Albumin Level, Albumin (BCG), Albumin (BCP)]
    canonical_unit: g/L
    other_units: [{unit: g/dL, factor: 10}]
    direction: range
    default_range: {low: 35, high: 52}
    plausible_range: {low: 5, high: 75}
    source:
      title: Albumin Blood Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/albumin-blood-test/

  - code: globulin
    name: Globulin
    sentence_name: globulin
    specimen: serum_or_plasma
    loinc: 10834-0
    aliases: [Globulin, Globulins, Glob, "Globulin, Total", Total Globulin, "Globulin, Calculated",
      Calculated Globulin, Globulin Level]
    canonical_unit: g/L
    other_units: [{unit: g/dL, factor: 10}]
    direction: range
    default_range: {low: 20, high: 39}
    plausible_range: {low: 3, high: 130}
    source:
      title: Total Protein and Albumin/Globulin (A/G) Ratio
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/total-protein-and-albumin-globulin-a-g-ratio/

  - code: albumin_globulin_ratio
    name: Albumin/globulin ratio
    sentence_name: albumin/globulin ratio
    specimen: serum_or_plasma
    loinc: 1759-0
    aliases: [Albumin/globulin ratio, A/G Ratio, A/G, AG Ratio, Alb/Glob Ratio, Alb/Glob, Albumin/Globulin,
      Alb/Globulin Ratio, Albumin to Globulin Ratio]
    canonical_unit: ratio
    direction: range
    default_range: {low: 1, high: 2.5}
    plausible_range: {low: 0.1, high: 8}
    source:
      title: Total Protein and Albumin/Globulin (A/G) Ratio
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/total-protein-and-albumin-globulin-a-g-ratio/
