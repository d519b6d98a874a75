- code: creatinine
  name: Creatinine
  sentence_name: creatinine
  specimen: serum_or_plasma
  loinc: 14682-9
  aliases: [Creatinine, Creat, Crea, Cr, SCr, Creatinine Level, Creatinine (Enzymatic), Creatinine (Jaffe)]
  canonical_unit: umol/L
  other_units: [{unit: mg/dL, factor: 88.4}, {unit: mmol/L, factor: 1000}]
  direction: range
  female_range: {low: 45, high: 90}
  male_range: {low: 60, high: 110}
  plausible_range: {low: 8, high: 3000}
  critical_limits: {high: 530}
  source:
    title: Creatinine Test
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/creatinine-test/
  explanation:
    measures: Creatinine is a waste product from your muscles, and its level shows how well the kidneys are clearing it.
    high: High creatinine can relate to dehydration, a muscular build or the kidneys filtering more slowly.
    low: Low creatinine usually reflects a smaller muscle mass or pregnancy.
    influences: A large meat meal, creatine supplements and hard exercise can raise creatinine for a day or so.

- code: egfr
  name: eGFR
  sentence_name: eGFR
  specimen: serum_or_plasma
  loinc: 69405-9
  aliases: [eGFR, GFR, e-GFR, Estimated GFR, Est. GFR, "GFR, Estimated", GFR Calculated, Calculated GFR,
    Glomerular Filtration Rate, Estimated Glomerular Filtration Rate, Est. Glomerular Filtration Rate,
    "Glomerular Filtration Rate, Estimated", eGFR (CKD-EPI), eGFR (CKD-EPI 2021), eGFR (CKD-EPI 2009), CKD-EPI eGFR,
    eGFR (MDRD), eGFRcr, eGFRcreat, eGFR (Creatinine), eGFR Non-African American, eGFR Non-Afr. American,
    eGFR If NonAfricn Am,
    eGFR using creatinine per 1.73 square metres, eGFR Non-Black]
  canonical_unit: mL/min/1.73m2
  other_units: [{unit: mL/s/1.73m2, factor: 60}]
  direction: higher_better
  benign_flags: [high]
  default_range: {low: 60}
  plausible_range: {low: 1, high: 220}
  source:
    title: eGFR and GFR Tests
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/estimated-glomerular-filtration-rate-egfr-and-gfr-tests/
  explanation:
    measures: The eGFR is an estimate of how much blood your kidneys filter each minute.
    high: A higher eGFR generally means the kidneys are filtering well.
    low: A low eGFR can be temporary, as with dehydration, and doctors consider a kidney condition when it stays low for three months or more.
    influences: The eGFR falls gradually with age, and a muscular build or creatine supplements can make it look lower than it is.

- code: urea
  name: Urea
  sentence_name: urea
  specimen: serum_or_plasma
  loinc: 22664-7
  aliases: [Urea, Blood Urea, Urea Level]
  canonical_unit: mmol/L
  other_units: [{unit: mg/dL, factor: 0.1665}]
  direction: range
  default_range: {low: 2.5, high: 7.8}
  plausible_range: {low: 0.2, high: 120}
  source:
    title: BUN (Blood Urea Nitrogen)
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/bun-blood-urea-nitrogen/
  explanation:
    measures: Urea is the waste left when your body breaks down protein, and the kidneys pass it into urine.
    high: High urea can relate to drinking too little, a high-protein diet or slower kidney filtering.
    low: Low urea can relate to eating little protein, drinking a lot of water or pregnancy.
    influences: Urea follows your recent protein and fluid intake, so it varies more from day to day than creatinine.

- code: urea_nitrogen
  name: Blood urea nitrogen (BUN)
  sentence_name: blood urea nitrogen
  specimen: serum_or_plasma
  loinc: 14937-7
  aliases: [Blood urea nitrogen (BUN), BUN, Blood Urea Nitrogen, Urea Nitrogen, Urea Nitrogen (BUN), Urea N]
  canonical_unit: mmol/L
  other_units: [{unit: mg/dL, factor: 0.357}]
  direction: range
  default_range: {low: 2.1, high: 7.2}
  plausible_range: {low: 0.2, high: 120}
  source:
    title: BUN (Blood Urea Nitrogen)
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/bun-blood-urea-nitrogen/
  explanation:
    measures: Blood urea nitrogen, or BUN, measures the nitrogen part of urea, a protein waste that the kidneys remove.
    high: High blood urea nitrogen can relate to dehydration, plenty of dietary protein or reduced kidney function.
    low: Low blood urea nitrogen is rarely a concern, and can reflect a low-protein diet or, less often, a liver condition.
    influences: Water tablets, steroid medicines and protein shakes can push blood urea nitrogen up.

- code: uric_acid
  name: Uric acid
  sentence_name: uric acid
  specimen: serum_or_plasma
  loinc: 14933-6
  aliases: [Uric acid, Urate, Urate Level, Uric Acid (Urate), Uric Acid Level,
    BUA]
  canonical_unit: umol/L
  other_units: [{unit: mg/dL, factor: 59.48}, {unit: mmol/L, factor: 1000}]
  direction: lower_better
  benign_flags: [low]
  female_range: {low: 140, high: 360}
  male_range: {low: 200, high: 420}
  plausible_range: {low: 10, high: 2000}
  source:
    title: Uric Acid Test
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/uric-acid-test/
  explanation:
    measures: Uric acid forms when your body breaks down purines, which come from your own cells and from some foods.
    high: High uric acid is linked with gout and kidney stones, although many people with a raised level never have either.
    low: Low uric acid is seldom a concern, and is expected with medicines for gout.
    influences: Beer, sweet drinks, organ meats, seafood, fasting and water tablets can raise uric acid.

- code: cystatin_c
  name: Cystatin C
  sentence_name: cystatin C
  specimen: serum_or_plasma
  loinc: 33863-2
  aliases: [Cystatin C, Cystatin, Cys C, CysC]
  canonical_unit: mg/L
  other_units: [{unit: mg/dL, factor: 10}]
  direction: lower_better
  benign_flags: [low]
  default_range: {low: 0.6, high: 1.1}
  plausible_range: {low: 0.1, high: 12}
  source:
    title: eGFR and GFR Tests
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/estimated-glomerular-filtration-rate-egfr-and-gfr-tests/
  explanation:
    measures: Cystatin C is a small protein that the kidneys filter out, giving a view of kidney function that depends little on muscle.
    high: High cystatin C can mean the kidneys are filtering more slowly.
    low: Low cystatin C generally goes with good kidney filtering.
    influences: Thyroid conditions, steroid medicines, smoking and extra weight can change cystatin C without any change in the kidneys.

- code: bun_creatinine_ratio
  name: BUN/creatinine ratio
  sentence_name: BUN/creatinine ratio
  specimen: serum_or_plasma
  loinc: 3097-3
  aliases: [BUN/creatinine ratio, BUN/Creatinine, BUN/Creat Ratio, BUN/Creat, BUN/Cr, BUN/Cr Ratio,
    BUN/Sr. Creatinine Ratio, BUN to Creatinine Ratio, Urea Nitrogen/Creatinine Ratio, Urea Nitrogen/Creatinine]
  canonical_unit: ratio
  direction: range
  default_range: {low: 9, high: 23}
  plausible_range: {low: 1, high: 150}
  source:
    title: BUN (Blood Urea Nitrogen)
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/bun-blood-urea-nitrogen/
  explanation:
    measures: The BUN/creatinine ratio compares two waste products to help explain why either of them has changed.
    high: A high BUN/creatinine ratio most often relates to dehydration or a high-protein diet, and sometimes to bleeding in the gut.
    low: A low BUN/creatinine ratio can relate to a low protein intake or a large muscle mass.
    influences: The BUN/creatinine ratio swings with fluids and meals, and means little when both results are in range.

- code: urine_albumin
  name: Urine albumin (microalbumin)
  sentence_name: urine albumin
  specimen: urine
  loinc: 14957-5
  aliases: [Urine albumin (microalbumin), Urine Albumin, "Albumin, Urine", Urinary Albumin, Albumin, Microalbumin,
    Micro Albumin, Urine Microalbumin, Urinary Microalbumin, "Microalbumin, Urine", "Microalbumin, Random Urine",
    "Albumin, Random Urine", Spot Urine Albumin, U. Albumin, U. Microalbumin, MALB]
  canonical_unit: mg/L
  other_units: [{unit: ug/mL, factor: 1}, {unit: mg/dL, factor: 10}]
  direction: lower_better
  benign_flags: [low]
  default_range: {high: 20}
  plausible_range: {low: 0, high: 30000}
  source:
    title: Microalbumin Creatinine Ratio
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/microalbumin-creatinine-ratio/
  explanation:
    measures: Urine albumin looks for small amounts of a blood protein that healthy kidneys mostly hold back.
    high: High urine albumin can be an early sign of strain on the kidneys, for example from raised blood sugar or blood pressure.
    low: Little or no urine albumin is the expected result.
    influences: Concentrated urine, fever, a urine infection and hard exercise can raise urine albumin for a short time.

- code: urine_creatinine
  name: Urine creatinine
  sentence_name: urine creatinine
  specimen: urine
  loinc: 14683-7
  aliases: [Urine creatinine, "Creatinine, Urine", Urinary Creatinine, Creatinine, "Creatinine, Random Urine",
    "Creatinine, Spot Urine", Spot Urine Creatinine, Random Urine Creatinine, U. Creatinine, Urine Creat,
    Urine Creatinine per Volume]
  canonical_unit: mmol/L
  other_units: [{unit: umol/L, factor: 0.001}, {unit: mg/dL, factor: 0.0884}, {unit: g/L, factor: 8.84}]
  direction: range
  benign_flags: [low, high]
  plausible_range: {low: 0.1, high: 80}
  source:
    title: Creatinine Test
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/creatinine-test/
  explanation:
    measures: Urine creatinine shows how concentrated a urine sample is, so that other results can be adjusted for it.
    high: High urine creatinine usually just means a concentrated sample or a muscular build.
    low: Low urine creatinine usually just means the sample was dilute.
    influences: Urine creatinine varies widely with how much you drank and the time of day.

- code: urine_albumin_creatinine_ratio
  name: Urine albumin/creatinine ratio
  sentence_name: urine albumin/creatinine ratio
  specimen: urine
  loinc: 32294-1
  aliases: [Urine albumin/creatinine ratio, ACR, UACR, Urine ACR, Albumin/Creatinine Ratio, Albumin/Creatinine,
    Albumin to Creatinine Ratio, "Albumin/Creatinine Ratio, Urine", "Albumin/Creatinine Ratio, Random Urine",
    Urinary Albumin/Creatinine Ratio, Urine Albumin/Creatinine, Alb/Creat Ratio, Alb/Cre Ratio, Alb/Cr Ratio,
    Albumin/Creat Ratio, Urine Alb/Creat Ratio, Microalbumin/Creatinine Ratio, Microalbumin/Creatinine,
    Microalbumin/Creat Ratio, Microalb/Creat Ratio, Urine Microalbumin/Creatinine Ratio]
  canonical_unit: mg/mmol
  other_units: [{unit: g/mol, factor: 1}, {unit: mg/g, factor: 0.1131}, {unit: ug/mg, factor: 0.1131}]
  direction: lower_better
  benign_flags: [low]
  female_range: {high: 3.5}
  male_range: {high: 2.5}
  plausible_range: {low: 0, high: 3000}
  source:
    title: Microalbumin Creatinine Ratio
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/microalbumin-creatinine-ratio/
  explanation:
    measures: The urine albumin/creatinine ratio shows how much protein leaks through your kidneys, allowing for how dilute the urine is.
    high: A high urine albumin/creatinine ratio can relate to early kidney changes from diabetes or high blood pressure, and is usually repeated to confirm.
    low: A low urine albumin/creatinine ratio means very little protein is leaking, which is what labs expect.
    influences: Exercise in the previous day, a period or an infection can lift the urine albumin/creatinine ratio, and a first morning sample is the most reliable.
