- code: afp
  name: Alpha-fetoprotein (AFP)
  sentence_name: AFP
  specimen: serum_or_plasma
  loinc: 53962-7
  aliases: [Alpha-fetoprotein (AFP), AFP, Alpha-Fetoprotein, Alpha-Foetoprotein, Alphafetoprotein,
    Alpha Feto Protein, Alpha Foeto Protein, A-Fetoprotein, "AFP, Tumour Marker", "AFP, Tumor Marker", AFP (Liver)]
  canonical_unit: ug/L
  other_units:
    - {unit: ng/mL, factor: 1}
    - {unit: IU/mL, factor: 1.21}
    - {unit: kIU/L, factor: 1.21}
    - {unit: kU/L, factor: 1.21}
  direction: lower_better
  benign_flags: [low]
  default_range: {high: 10}
  plausible_range: {low: 0, high: 2000000}
  is_tumour_marker: true
  source:
    title: Alpha Fetoprotein (AFP) Tumor Marker Test
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/alpha-fetoprotein-afp-tumor-marker-test/
  explanation:
    measures: AFP is a protein made in large amounts before birth, which in adults is used mainly to keep watch on the liver.
    high: High AFP can relate to pregnancy, hepatitis or a healing liver, and sometimes to growths of the liver, testes or ovaries, so a doctor reads it with other tests.
    low: Low AFP is the usual result in adults, though by itself it cannot show that a condition is absent.
    influences: AFP rises greatly in pregnancy and can climb during a flare of hepatitis.

- code: cea
  name: Carcinoembryonic antigen (CEA)
  sentence_name: CEA
  specimen: serum_or_plasma
  loinc: 2039-6
  aliases: [Carcinoembryonic antigen (CEA), CEA, Carcinoembryonic Antigen, Carcino Embryonic Antigen,
    Carcinoembryonic Ag, CEA (Colon)]
  canonical_unit: ug/L
  other_units: [{unit: ng/mL, factor: 1}]
  direction: lower_better
  benign_flags: [low]
  default_range: {high: 5}
  plausible_range: {low: 0, high: 100000}
  is_tumour_marker: true
  source:
    title: CEA Test
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/cea-test/
  explanation:
    measures: CEA is a protein used mainly to follow people already treated for bowel and some other cancers.
    high: High CEA can relate to smoking or to inflammation of the gut, lungs or liver as well as to growths, so it cannot identify a cause alone.
    low: Low CEA is the usual result, but it does not take the place of bowel screening.
    influences: People who smoke tend to have higher CEA, and results compare best within one lab.

- code: ca_19_9
  name: CA 19-9
  sentence_name: CA 19-9
  specimen: serum_or_plasma
  loinc: 24108-3
  aliases: [CA 19-9, CA19-9, CA 199, CA199, Cancer Antigen 19-9, Carbohydrate Antigen 19-9, Carbohydrate Ag 19-9,
    CA 19-9 (Pancreas), Cancer Antigen-GI]
  canonical_unit: U/mL
  other_units: [{unit: kU/L, factor: 1}, {unit: IU/mL, factor: 1}, {unit: kIU/L, factor: 1}]
  direction: lower_better
  benign_flags: [low]
  default_range: {high: 37}
  plausible_range: {low: 0, high: 1000000}
  is_tumour_marker: true
  source:
    title: CA 19-9 Blood Test (Pancreatic Cancer)
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/ca-19-9-blood-test-pancreatic-cancer/
  explanation:
    measures: CA 19-9 is a substance shed by cells of the pancreas and bile ducts, used mainly to follow known conditions there.
    high: High CA 19-9 often relates to gallstones, cysts or inflammation, and less often to a growth, so it needs a doctor's interpretation.
    low: Low CA 19-9 is usual, and some people cannot make it at all, so it is not proof of health by itself.
    influences: Slowed bile flow and poorly controlled blood sugar can raise CA 19-9.

- code: ca_125
  name: CA 125
  sentence_name: CA 125
  specimen: serum_or_plasma
  loinc: 10334-1
  aliases: [CA 125, CA125, CA 12-5, CA 125 II, Cancer Antigen 125, Cancer Antigen (CA) 125,
    Carbohydrate Antigen 125, CA 125 (Ovary)]
  canonical_unit: U/mL
  other_units: [{unit: kU/L, factor: 1}, {unit: IU/mL, factor: 1}, {unit: kIU/L, factor: 1}]
  direction: lower_better
  benign_flags: [low]
  default_range: {high: 35}
  plausible_range: {low: 0, high: 100000}
  is_tumour_marker: true
  source:
    title: CA-125 Blood Test (Ovarian Cancer)
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/ca-125-blood-test-ovarian-cancer/
  explanation:
    measures: CA 125 is a protein from the lining of the abdomen and pelvis, used mainly to follow known ovarian conditions.
    high: High CA 125 often relates to endometriosis, fibroids or pelvic inflammation, and less often to an ovarian growth, so doctors read it with symptoms and scans.
    low: Low CA 125 is the usual result, although lasting bloating or pelvic pain still deserves a doctor's visit.
    influences: CA 125 can rise during a period and in early pregnancy.

- code: ca_15_3
  name: CA 15-3
  sentence_name: CA 15-3
  specimen: serum_or_plasma
  loinc: 6875-9
  aliases: [CA 15-3, CA15-3, CA 153, CA153, Cancer Antigen 15-3, Carbohydrate Antigen 15-3, CA 15-3 (Breast)]
  canonical_unit: U/mL
  other_units: [{unit: kU/L, factor: 1}, {unit: IU/mL, factor: 1}, {unit: kIU/L, factor: 1}]
  direction: lower_better
  benign_flags: [low]
  default_range: {high: 31}
  plausible_range: {low: 0, high: 30000}
  is_tumour_marker: true
  explanation:
    measures: CA 15-3 is a protein shed by breast cells, used mainly to follow treatment for breast cancer rather than to find it.
    high: High CA 15-3 can relate to harmless breast changes or a liver condition as well as to growths, so one value settles nothing.
    low: Low CA 15-3 is usual, and is not a substitute for a mammogram.
    influences: Pregnancy, breastfeeding and low vitamin B12 can lift CA 15-3.

- code: psa_total
  name: Prostate-specific antigen (total)
  sentence_name: PSA
  specimen: serum_or_plasma
  loinc: 2857-1
  aliases: [Prostate-specific antigen (total), PSA, Total PSA, "PSA, Total", tPSA, Prostate Specific Antigen,
    Prostate Specific Antigen (PSA), Prostatic Specific Antigen, Prostate Specific Ag,
    Total Prostate Specific Antigen, PSA (Prostate)]
  canonical_unit: ug/L
  other_units: [{unit: ng/mL, factor: 1}]
  direction: lower_better
  benign_flags: [low]
  default_range: {high: 4}
  plausible_range: {low: 0, high: 20000}
  is_tumour_marker: true
  source:
    title: Prostate-Specific Antigen (PSA) Test
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/prostate-specific-antigen-psa-test/
  explanation:
    measures: PSA is a protein made by the prostate gland, a little of which passes into the blood.
    high: High PSA often relates to an enlarged or inflamed prostate and sometimes to prostate cancer, which this test alone cannot tell apart.
    low: Low PSA is the usual result, though urinary symptoms are still worth raising with a doctor.
    influences: PSA rises with age and after ejaculation, cycling or a urine infection, while some hair loss and prostate medicines lower it.

- code: psa_free
  name: Prostate-specific antigen (free)
  sentence_name: free PSA
  specimen: serum_or_plasma
  loinc: 10886-0
  aliases: [Prostate-specific antigen (free), Free PSA, "PSA, Free", fPSA, Free Prostate Specific Antigen]
  canonical_unit: ug/L
  other_units: [{unit: ng/mL, factor: 1}]
  direction: range
  benign_flags: [low]
  plausible_range: {low: 0, high: 2000}
  is_tumour_marker: true
  source:
    title: Prostate-Specific Antigen (PSA) Test
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/prostate-specific-antigen-psa-test/
  explanation:
    measures: Free PSA is the part of PSA that travels in the blood without being attached to a protein.
    high: A high free PSA usually follows a high total PSA, and a larger free share is more typical of simple prostate enlargement.
    low: A low free PSA means little alone, because doctors look at it as a share of total PSA.
    influences: Free PSA breaks down in a delayed sample and rises after a prostate examination.

- code: psa_free_percent
  name: Free/total PSA ratio
  sentence_name: free PSA percentage
  specimen: serum_or_plasma
  loinc: 12841-3
  aliases: [Free/total PSA ratio, Free PSA, "PSA, Free", Percent Free PSA, Free PSA Percent, Free PSA Ratio,
    Free/Total PSA, Free PSA/Total PSA, Free PSA/Total PSA Ratio, PSA Free/Total Ratio, F/T PSA Ratio]
  canonical_unit: "%"
  direction: higher_better
  benign_flags: [high]
  plausible_range: {low: 0, high: 100}
  is_tumour_marker: true
  source:
    title: Prostate-Specific Antigen (PSA) Test
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/prostate-specific-antigen-psa-test/
  explanation:
    measures: The free PSA percentage is the share of total PSA that is unbound, used when total PSA is mildly raised.
    high: A higher free PSA percentage is more often seen with harmless prostate enlargement, although it is not proof of that.
    low: A lower free PSA percentage, when total PSA is raised, is one reason a doctor may suggest further checks.
    influences: An inflamed prostate or slow sample handling can lower the free PSA percentage.

- code: beta_hcg
  name: Beta-hCG
  sentence_name: beta-hCG
  specimen: serum_or_plasma
  loinc: 21198-7
  aliases: [Beta-hCG, hCG, b-hCG, bhCG, "β-hCG", Total hCG, "hCG, Total", Total Beta hCG, "Beta hCG, Total",
    "Beta hCG, Quantitative", "hCG, Quantitative", "hCG, Beta Subunit", Human Chorionic Gonadotropin,
    Human Chorionic Gonadotrophin, Beta Human Chorionic Gonadotropin]
  canonical_unit: IU/L
  other_units: [{unit: mIU/mL, factor: 1}, {unit: U/L, factor: 1}]
  direction: range
  benign_flags: [low]
  default_range: {high: 5}
  plausible_range: {low: 0, high: 3000000}
  qualitative_scheme: negative_expected
  is_tumour_marker: true
  explanation:
    measures: Beta-hCG is the hormone of pregnancy, and is also used to follow a few uncommon growths.
    high: High beta-hCG most often relates to a current or recent pregnancy, and outside pregnancy it is something for a doctor to look into.
    low: Low beta-hCG is expected when not pregnant, though a test taken very early can miss a pregnancy.
    influences: Fertility injections and menopause can each produce a measurable beta-hCG.

- code: ebv_vca_iga
  name: EBV viral capsid antigen IgA
  sentence_name: EBV VCA IgA
  specimen: serum_or_plasma
  loinc: 22290-1
  aliases: [EBV viral capsid antigen IgA, EBV VCA IgA, VCA IgA, EBV IgA VCA, Anti-EBV VCA IgA, EBV VCA IgA Antibody,
    EBV Capsid Antigen IgA, Epstein-Barr Virus VCA IgA, EB Virus VCA IgA]
  canonical_unit: titre
  assay_units: [U/mL, AU/mL, index, ratio, S/CO, COI]
  direction: lower_better
  benign_flags: [low]
  plausible_range: {low: 0, high: 20480}
  qualitative_scheme: negative_expected
  is_tumour_marker: true
  explanation:
    measures: EBV VCA IgA is an antibody to the shell of the very common Epstein-Barr virus, used in screening for cancer at the back of the nose.
    high: Most people with a raised EBV VCA IgA do not have cancer, but a doctor may suggest a repeat test or a look by an ear, nose and throat specialist.
    low: A low or negative EBV VCA IgA is usual, although a neck lump or repeated nosebleeds should still be checked.
    influences: EBV VCA IgA can rise for a while when the dormant virus stirs during stress or another illness.

- code: ebv_ea_iga
  name: EBV early antigen IgA
  sentence_name: EBV early antigen IgA
  specimen: serum_or_plasma
  loinc: 47435-3
  aliases: [EBV early antigen IgA, EBV EA IgA, EA IgA, EBV IgA EA, Anti-EBV EA IgA, EBV EA IgA Antibody,
    Epstein-Barr Virus EA IgA, Epstein-Barr Virus Early Antigen IgA, EB Virus EA IgA]
  canonical_unit: titre
  assay_units: [U/mL, AU/mL, index, ratio, S/CO, COI]
  direction: lower_better
  benign_flags: [low]
  plausible_range: {low: 0, high: 20480}
  qualitative_scheme: negative_expected
  is_tumour_marker: true
  explanation:
    measures: EBV early antigen IgA is an antibody that appears when the Epstein-Barr virus is active, and is read beside the VCA antibody.
    high: A raised EBV early antigen IgA can relate to the virus reactivating or to changes at the back of the nose, so doctors usually arrange a specialist check.
    low: A low or negative EBV early antigen IgA is what most people have, but it cannot settle a question about symptoms.
    influences: Labs report EBV early antigen IgA as a titre or in their own units, which cannot be compared with each other.
