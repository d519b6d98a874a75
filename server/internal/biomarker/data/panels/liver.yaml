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
  explanation:
    measures: ALT is an enzyme found mainly in the liver, which leaks into the blood when liver cells are irritated.
    high: High ALT commonly relates to fat in the liver, alcohol, medicines or viral hepatitis, and mild rises often settle.
    low: Low ALT is common and is not usually a concern.
    influences: Weight change, a hard workout, and some supplements or traditional herbal remedies can sway ALT.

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
  explanation:
    measures: AST is an enzyme found in the liver and also in muscles, including the heart.
    high: High AST can relate to liver irritation, alcohol or muscle strain, and is read together with ALT.
    low: Low AST is a usual finding in healthy people.
    influences: Heavy lifting or a long run can raise AST for up to a week.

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
  explanation:
    measures: The AST/ALT ratio compares two liver enzymes, which can hint at the reason when either is raised.
    high: A high AST/ALT ratio with raised enzymes can relate to alcohol, muscle strain or liver scarring, but means little when both are in range.
    low: A low AST/ALT ratio is common, and with a raised ALT it is often seen with fat in the liver.
    influences: Recent exercise lifts the AST/ALT ratio, because muscles release more AST than ALT.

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
  explanation:
    measures: Alkaline phosphatase is an enzyme that comes mostly from your bile ducts and bones.
    high: High alkaline phosphatase can relate to slowed bile flow, a healing bone or low vitamin D.
    low: Low alkaline phosphatase is less common, and can relate to low zinc or magnesium, an underactive thyroid or an inherited trait.
    influences: Alkaline phosphatase is naturally higher in growing teenagers and in pregnancy, and can rise after a fatty meal.

- code: ggt
  name: Gamma-glutamyl transferase (GGT)
  sentence_name: GGT
  specimen: serum_or_plasma
  loinc: 2324-2
  aliases: [Gamma-glutamyl transferase (GGT), GGT, GGTP, Gamma GT, G-GT, "γ-GT", Gamma-Glutamyl Transferase,
    Gamma-Glutamyltransferase, Gamma-Glutamyl Transpeptidase, G-Glutamyl Transferase, "γ-Glutamyl Transferase",
    Gamma GT (GGT), Gamma GTP, Gamma GT Level, Gamma-Glutamyl Transferase Level, G-Glutamyl Transpeptidase, r-GT]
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
  explanation:
    measures: GGT is an enzyme from the liver and bile ducts that is sensitive to alcohol and medicines.
    high: High GGT can relate to regular alcohol, fat in the liver or slowed bile flow.
    low: Low GGT is an expected result and not a concern.
    influences: GGT can take several weeks to fall after cutting down alcohol, and smoking or some epilepsy medicines can raise it.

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
  explanation:
    measures: Bilirubin is the yellow pigment left when old red cells are recycled, and your liver clears it into bile.
    high: Mildly high total bilirubin often relates to Gilbert's syndrome, a harmless inherited trait, while larger rises can relate to the liver, bile ducts or red cell breakdown.
    low: Low total bilirubin is not known to be a problem.
    influences: Fasting, dehydration and a passing illness can all nudge total bilirubin up.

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
  explanation:
    measures: Direct bilirubin is the part of bilirubin that the liver has already processed for removal in bile.
    high: High direct bilirubin can relate to liver inflammation or to something slowing bile flow, such as a gallstone.
    low: Direct bilirubin is normally very low, so a small number is expected.
    influences: Some antibiotics and hormone medicines can raise direct bilirubin, and methods differ between labs.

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
  explanation:
    measures: Indirect bilirubin is the part of bilirubin that is still on its way to the liver to be processed.
    high: High indirect bilirubin can relate to harmless Gilbert's syndrome or to red cells breaking down faster than usual.
    low: Low indirect bilirubin has no known health meaning.
    influences: Going without food raises indirect bilirubin, while light falling on the sample lowers it.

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
  explanation:
    measures: Total protein adds together albumin and globulins, the two main groups of protein in your blood.
    high: High total protein can relate to dehydration or to extra antibodies from long-lasting inflammation or infection.
    low: Low total protein can relate to poor nutrition or absorption, or to a liver or kidney condition.
    influences: A tight tourniquet can raise total protein slightly, and pregnancy lowers it.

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
  explanation:
    measures: Albumin is a protein made by your liver that keeps fluid inside blood vessels and carries hormones and medicines.
    high: High albumin nearly always reflects being short of fluid when blood was taken.
    low: Low albumin can relate to inflammation, undernutrition, a liver condition or protein loss through the kidneys.
    influences: Albumin dips during pregnancy and after a recent illness or operation.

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
  explanation:
    measures: Globulins are a group of blood proteins that includes your antibodies.
    high: High globulin can relate to ongoing infection or inflammation, and less often to overproduction of one antibody.
    low: Low globulin can relate to making fewer antibodies or to losing protein through the kidneys or gut.
    influences: Globulin is worked out by subtracting albumin from total protein, so small shifts in either affect it.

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
  explanation:
    measures: The albumin/globulin ratio shows the balance between the two main kinds of blood protein.
    high: A high albumin/globulin ratio usually reflects globulins on the low side, and seldom matters if both proteins are in range.
    low: A low albumin/globulin ratio can relate to inflammation raising globulins, or to a liver or kidney condition lowering albumin.
    influences: A recent infection can lower the albumin/globulin ratio for some weeks.
