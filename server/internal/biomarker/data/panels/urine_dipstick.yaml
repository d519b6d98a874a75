- code: urine_colour
  name: Urine colour
  sentence_name: urine colour
  specimen: urine
  loinc: 5778-6
  aliases: [Urine colour, Colour, Color, Urine Color, "Colour, Urine", "Color, Urine"]
  direction: range
  qualitative_scheme: appearance
  explanation:
    measures: Urine colour is a simple visual check that mostly reflects how much water is in the sample.
    high: An unusual urine colour such as red, orange or brown can come from food or medicines, or from blood or bile pigment.
    low: A urine colour from almost clear to amber is usual, with paler shades meaning more water.
    influences: Beetroot, red dragon fruit and B vitamins can all change urine colour.

- code: urine_appearance
  name: Urine appearance
  sentence_name: urine appearance
  specimen: urine
  loinc: 5767-9
  aliases: [Urine appearance, Appearance, Clarity, Transparency, Turbidity, Urine Clarity, "Appearance, Urine",
    "Clarity, Urine"]
  direction: range
  qualitative_scheme: appearance
  explanation:
    measures: Urine appearance describes whether the sample looks clear or cloudy.
    high: Cloudy urine can come from harmless crystals or mucus, or from cells and bacteria during an infection.
    low: Clear urine is the usual appearance of a fresh sample.
    influences: Urine often turns cloudy as it cools or stands before testing.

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
  explanation:
    measures: Urine pH shows how acidic or alkaline your urine is.
    high: A high urine pH can relate to a diet rich in fruit and vegetables or to certain urine infections.
    low: A low urine pH can relate to a meat-heavy diet, fasting or diarrhoea, and favours some kinds of kidney stone.
    influences: Urine pH changes after meals and drifts upward in a sample left standing.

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
  explanation:
    measures: Urine specific gravity shows how concentrated your urine is compared with pure water.
    high: A high urine specific gravity usually means you had drunk little, and can also reflect sugar or protein in the urine.
    low: A low urine specific gravity usually means you had drunk plenty, and if it persists can relate to how the kidneys concentrate urine.
    influences: An overnight fast, water tablets and contrast dye from a scan can sway urine specific gravity.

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
  explanation:
    measures: The urine protein dipstick checks for protein, which the kidneys normally keep in the blood.
    high: Protein in urine is often temporary, but when it shows up repeatedly it can relate to the kidneys, blood pressure or diabetes.
    low: A negative urine protein is the expected result, although a dipstick can miss very small amounts.
    influences: Exercise, fever, long periods of standing and a concentrated sample can produce a trace of urine protein.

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
  explanation:
    measures: The urine glucose dipstick checks whether sugar is spilling from your blood into your urine.
    high: Glucose in urine can relate to high blood sugar, pregnancy or kidneys that let sugar through easily.
    low: A negative urine glucose is expected, though it does not show that blood sugar is in range.
    influences: Medicines called SGLT2 inhibitors are designed to put glucose in the urine, and vitamin C can hide it.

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
  explanation:
    measures: Urine ketones appear when your body burns fat for fuel instead of sugar.
    high: Ketones in urine commonly follow fasting or a low-carbohydrate diet, but with diabetes and feeling unwell they need prompt medical care.
    low: No ketones in urine is the usual result when you are eating normally.
    influences: The overnight fast before a health screening is often enough to produce a trace of urine ketones.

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
  explanation:
    measures: The urine blood dipstick reacts to amounts of blood that are too small to see.
    high: Blood in urine can relate to an infection, a stone, or the kidneys, bladder or prostate, and doctors usually repeat the test first.
    low: A negative urine blood result means the dipstick detected none.
    influences: A period or vigorous exercise can make the urine blood dipstick positive.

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
  explanation:
    measures: Urine nitrite is a chemical made by some of the bacteria that cause urine infections.
    high: A positive urine nitrite suggests bacteria in the urine, which matters most if you have burning or need to go often.
    low: A negative urine nitrite is usual, although not all bacteria produce it.
    influences: Urine nitrite can be missed if you passed urine shortly before, and can appear in a sample that stood too long.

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
  explanation:
    measures: Urine leucocyte esterase is an enzyme that signals white blood cells in the urine.
    high: A positive urine leucocyte esterase can relate to infection or irritation of the urinary tract.
    low: A negative urine leucocyte esterase means the dipstick found no sign of white cells.
    influences: Vaginal discharge in the sample often turns urine leucocyte esterase positive, which a midstream sample helps to avoid.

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
  explanation:
    measures: The urine bilirubin dipstick checks for a bile pigment that normally leaves the body through the gut.
    high: Bilirubin in urine can relate to the liver or to slowed bile flow, and is checked against blood tests.
    low: A negative urine bilirubin is what labs expect to find.
    influences: Medicines that colour the urine can mimic urine bilirubin, and light breaks it down.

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
  explanation:
    measures: Urobilinogen is made from bilirubin by gut bacteria, and a little normally passes into urine.
    high: High urine urobilinogen can relate to a liver condition or to faster breakdown of red cells.
    low: A low or negative urine urobilinogen is common on a dipstick and rarely matters alone.
    influences: Urine urobilinogen tends to peak in the afternoon and can fall after antibiotics.
