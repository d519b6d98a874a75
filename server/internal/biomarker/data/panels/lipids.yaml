- code: total_cholesterol
  name: Total cholesterol
  sentence_name: total cholesterol
  specimen: serum_or_plasma
  loinc: 14647-2
  aliases: [Total cholesterol, Cholesterol, "Cholesterol, Total", Chol, Total Chol, Chol Total, T. Cholesterol,
    T. Chol, TC, Cholesterol Level, Total Cholesterol Level, TCHOL]
  canonical_unit: mmol/L
  other_units: [{unit: mg/dL, factor: 0.02586}]
  direction: lower_better
  benign_flags: [low]
  default_range: {high: 5.19}
  plausible_range: {low: 0.5, high: 40}
  explanation:
    measures: Total cholesterol adds up all the cholesterol in your blood, including the LDL and HDL kinds.
    high: High total cholesterol can relate to saturated fat in the diet, family tendency or an underactive thyroid, and sometimes simply to a high HDL.
    low: Low total cholesterol is usually not a concern, and often reflects diet, genes or cholesterol-lowering medicine.
    influences: Total cholesterol rises in pregnancy and after menopause, and can dip for some weeks after an illness.

- code: ldl_cholesterol
  name: LDL cholesterol
  sentence_name: LDL cholesterol
  specimen: serum_or_plasma
  loinc: 22748-8
  aliases: [LDL cholesterol, LDL, LDL-C, LDLC, LDL Chol, "Cholesterol, LDL", Low Density Lipoprotein,
    Low Density Lipoprotein Cholesterol, Low Density Lipoprotein (LDL), "LDL Cholesterol, Calculated",
    LDL Cholesterol Calc, LDL Chol Calc, LDL Chol Calc (NIH), LDL Calculated, LDL Calc, Calculated LDL,
    Calculated LDL Cholesterol, LDL-C (Calc), LDL-C (Calculated), "LDL Cholesterol, Direct", LDL Direct,
    LDL-C Direct, Direct LDL, Direct LDL Cholesterol, LDL Cholesterol (Measured), LDL Cholesterol Level,
    LDL (Bad) Cholesterol]
  canonical_unit: mmol/L
  other_units: [{unit: mg/dL, factor: 0.02586}]
  direction: lower_better
  benign_flags: [low]
  default_range: {high: 3.39}
  plausible_range: {low: 0.05, high: 30}
  explanation:
    measures: LDL cholesterol, often called bad cholesterol, is the kind that can build up in artery walls over many years.
    high: High LDL cholesterol can relate to saturated fat, family tendency or an underactive thyroid, and over time is linked with heart disease and stroke.
    low: Low LDL cholesterol is generally seen as good for the heart and arteries.
    influences: Saturated fat, fibre, body weight, genes and medicines such as statins all sway LDL cholesterol.

- code: hdl_cholesterol
  name: HDL cholesterol
  sentence_name: HDL cholesterol
  specimen: serum_or_plasma
  loinc: 14646-4
  aliases: [HDL cholesterol, HDL, HDL-C, HDLC, HDL Chol, "Cholesterol, HDL", High Density Lipoprotein,
    High Density Lipoprotein Cholesterol, High Density Lipoprotein (HDL), "HDL Cholesterol, Direct", HDL Direct,
    Direct HDL, Direct HDL Cholesterol, HDL Cholesterol Level, HDL (Good) Cholesterol, D-HDL]
  canonical_unit: mmol/L
  other_units: [{unit: mg/dL, factor: 0.02586}]
  direction: higher_better
  benign_flags: [high]
  default_range: {low: 1}
  plausible_range: {low: 0.05, high: 6}
  explanation:
    measures: HDL cholesterol, often called good cholesterol, is the kind being carried back to the liver for removal.
    high: High HDL cholesterol is generally seen as favourable, and often reflects genes or regular exercise.
    low: Low HDL cholesterol can relate to inactivity, smoking, extra weight around the waist or high triglycerides.
    influences: Regular aerobic activity and stopping smoking tend to lift HDL cholesterol, and women usually have more of it than men.

- code: non_hdl_cholesterol
  name: Non-HDL cholesterol
  sentence_name: non-HDL cholesterol
  specimen: serum_or_plasma
  loinc: 70204-3
  aliases: [Non-HDL cholesterol, Non-HDL, Non-HDL-C, Non-HDLC, NonHDL, NonHDL Cholesterol, Non-HDL Chol,
    "Cholesterol, Non-HDL", "Non-HDL Cholesterol, Calculated", Non-HDL Cholesterol Level,
    Non High Density Lipoprotein Cholesterol]
  canonical_unit: mmol/L
  other_units: [{unit: mg/dL, factor: 0.02586}]
  direction: lower_better
  benign_flags: [low]
  default_range: {high: 4.09}
  plausible_range: {low: 0.1, high: 38}
  source:
    title: "Cholesterol Levels: What You Need to Know"
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/cholesterollevelswhatyouneedtoknow.html
  explanation:
    measures: Non-HDL cholesterol is total cholesterol minus HDL, so it covers every kind that can settle in the arteries.
    high: High non-HDL cholesterol reflects raised LDL, raised triglycerides or both, and over the years is linked with narrowed arteries.
    low: Low non-HDL cholesterol means little of the artery-clogging kind is circulating, which is generally favourable.
    influences: Non-HDL cholesterol responds to long-term diet and weight, and is barely changed by a recent meal.

- code: vldl_cholesterol
  name: VLDL cholesterol
  sentence_name: VLDL cholesterol
  specimen: serum_or_plasma
  loinc: 25371-6
  aliases: [VLDL cholesterol, VLDL, VLDL-C, VLDL Chol, "Cholesterol, VLDL", Very Low Density Lipoprotein,
    Very Low Density Lipoprotein Cholesterol, "VLDL Cholesterol, Calculated", VLDL Cholesterol Calc,
    VLDL Cholesterol Cal, VLDL Calculated]
  canonical_unit: mmol/L
  other_units: [{unit: mg/dL, factor: 0.02586}]
  direction: lower_better
  benign_flags: [low]
  default_range: {high: 0.78}
  plausible_range: {low: 0, high: 15}
  explanation:
    measures: VLDL cholesterol is the cholesterol in particles that carry triglycerides out from your liver.
    high: High VLDL cholesterol goes with high triglycerides, and can relate to sugary foods, alcohol or extra weight.
    low: Low VLDL cholesterol simply reflects low triglycerides and is not usually a concern.
    influences: Most labs estimate VLDL cholesterol from triglycerides, so eating before the test can raise it.

- code: triglycerides
  name: Triglycerides
  sentence_name: triglyceride level
  specimen: serum_or_plasma
  loinc: 14927-8
  aliases: [Triglycerides, Triglyceride, TG, TGL, Trig, Trigs, Fasting Triglycerides, "Triglycerides, Fasting",
    Total Triglycerides, Triacylglycerol, Triglyceride Level, Triglyceride Levels]
  canonical_unit: mmol/L
  other_units: [{unit: mg/dL, factor: 0.01129}]
  direction: lower_better
  benign_flags: [low]
  default_range: {high: 1.7}
  plausible_range: {low: 0.1, high: 120}
  source:
    title: Triglycerides Test
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/triglycerides-test/
  explanation:
    measures: Triglycerides are the fat that your body makes from spare calories and carries in the blood for energy.
    high: High triglycerides can relate to sweet drinks, refined starches, alcohol, extra weight or raised blood sugar.
    low: Low triglycerides usually reflect an active lifestyle or a lean diet and are rarely a concern.
    influences: Triglycerides rise for several hours after a meal, and alcohol the night before can lift them too.

- code: cholesterol_hdl_ratio
  name: Total cholesterol/HDL ratio
  sentence_name: total cholesterol/HDL ratio
  specimen: serum_or_plasma
  loinc: 32309-7
  aliases: [Total cholesterol/HDL ratio, Chol/HDL Ratio, Chol/HDL, Chol/HDLC Ratio, Chol/HDL-C Ratio,
    Cholesterol/HDL Ratio, Cholesterol/HDL, Total Cholesterol/HDL, Total Cholesterol/HDL-C Ratio,
    Total Cholesterol/HDL Cholesterol Ratio, Cholesterol/HDL Cholesterol Ratio, Total Chol/HDL Ratio,
    Total Chol/HDL, T. Chol/HDL Ratio, T. Chol/HDL, TC/HDL, TC/HDL Ratio, TC/HDL-C, TC/HDL-C Ratio,
    TC/HDL Cholesterol Ratio, Total/HDL Ratio, Total/HDL Cholesterol Ratio, Cholesterol to HDL Ratio,
    Total Cholesterol to HDL Ratio, Cholesterol Ratio, Cardiac Risk Ratio, Coronary Risk Ratio]
  canonical_unit: ratio
  assay_units: ["%"]
  direction: lower_better
  benign_flags: [low]
  default_range: {high: 4.99}
  plausible_range: {low: 1, high: 40}
  explanation:
    measures: The total cholesterol/HDL ratio compares all of your cholesterol with the protective HDL part.
    high: A high total cholesterol/HDL ratio means HDL makes up a small share, a pattern linked with heart disease over time.
    low: A low total cholesterol/HDL ratio means a good share of your cholesterol is HDL, which is favourable.
    influences: The total cholesterol/HDL ratio moves when either number does, so exercise, smoking and diet all play a part.

- code: ldl_hdl_ratio
  name: LDL/HDL ratio
  sentence_name: LDL/HDL ratio
  specimen: serum_or_plasma
  loinc: 11054-4
  aliases: [LDL/HDL ratio, LDL/HDL, LDL-C/HDL-C, LDL-C/HDL-C Ratio, LDLC/HDLC Ratio, LDL/HDL Cholesterol Ratio,
    LDL Cholesterol/HDL Cholesterol Ratio, LDL Chol/HDL Chol Ratio, LDL to HDL Ratio]
  canonical_unit: ratio
  direction: lower_better
  benign_flags: [low]
  default_range: {high: 3.5}
  plausible_range: {low: 0.02, high: 30}
  explanation:
    measures: The LDL/HDL ratio weighs the cholesterol that can build up in arteries against the kind being cleared away.
    high: A high LDL/HDL ratio can come from raised LDL, low HDL or both, so the two results are worth reading separately.
    low: A low LDL/HDL ratio is generally a favourable balance for the arteries.
    influences: Cholesterol-lowering medicine and changes in activity or saturated fat can shift the LDL/HDL ratio.

- code: apolipoprotein_a1
  name: Apolipoprotein A1
  sentence_name: apolipoprotein A1
  specimen: serum_or_plasma
  loinc: 1869-7
  aliases: [Apolipoprotein A1, Apo A1, Apolipoprotein A, ApoA1, Apo A-1, Apo A-I, ApoA-I, Apolipoprotein A-1,
    Apolipoprotein A-I, Apolipoprotein AI, Apolipoprotein A1 (Apo A1)]
  canonical_unit: g/L
  other_units: [{unit: mg/dL, factor: 0.01}]
  direction: higher_better
  benign_flags: [high]
  female_range: {low: 1.25}
  male_range: {low: 1.1}
  plausible_range: {low: 0.05, high: 4}
  explanation:
    measures: Apolipoprotein A1 is the main protein in HDL, the particles that carry cholesterol away from the arteries.
    high: High apolipoprotein A1 usually goes with high HDL and is generally seen as favourable.
    low: Low apolipoprotein A1 can relate to smoking, extra weight, raised blood sugar or family tendency.
    influences: Exercise, pregnancy and oestrogen tend to raise apolipoprotein A1.

- code: apolipoprotein_b
  name: Apolipoprotein B
  sentence_name: apolipoprotein B
  specimen: serum_or_plasma
  loinc: 1884-6
  aliases: [Apolipoprotein B, Apo B, ApoB, Apo B-100, Apo B100, Apolipoprotein B-100, Apolipoprotein B100,
    Apolipoprotein B (Apo B)]
  canonical_unit: g/L
  other_units: [{unit: mg/dL, factor: 0.01}]
  direction: lower_better
  benign_flags: [low]
  default_range: {high: 1.2}
  plausible_range: {low: 0.05, high: 5}
  source:
    title: Apolipoprotein B100
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/ency/article/003502.htm
  explanation:
    measures: Apolipoprotein B reflects the number of particles that can leave cholesterol in artery walls, as each one carries a single copy.
    high: High apolipoprotein B means many such particles, which is linked with heart disease over time even when LDL looks fine.
    low: Low apolipoprotein B is generally favourable, and is expected with cholesterol-lowering medicine.
    influences: Genes, saturated fat, weight and thyroid function sway apolipoprotein B, while fasting makes little difference.

- code: apob_apoa1_ratio
  name: Apolipoprotein B/A1 ratio
  sentence_name: apolipoprotein B/A1 ratio
  specimen: serum_or_plasma
  loinc: 1874-7
  aliases: [Apolipoprotein B/A1 ratio, Apo B/A1 Ratio, Apolipoprotein B/A Ratio, Apo B/A1, Apo B/Apo A1,
    Apo B/Apo A1 Ratio, ApoB/ApoA1, ApoB/ApoA1 Ratio, ApoB/A1 Ratio, Apo B/A-1 Ratio, Apolipoprotein B/A1,
    Apolipoprotein B/A-I Ratio, Apolipoprotein B/Apolipoprotein A1 Ratio]
  canonical_unit: ratio
  direction: lower_better
  benign_flags: [low]
  female_range: {high: 0.8}
  male_range: {high: 0.9}
  plausible_range: {low: 0.05, high: 6}
  explanation:
    measures: The apolipoprotein B/A1 ratio compares particles that deliver cholesterol to the arteries with those that take it away.
    high: A high apolipoprotein B/A1 ratio means delivery outweighs removal, a pattern that studies link with heart disease.
    low: A low apolipoprotein B/A1 ratio is generally a good sign for artery health.
    influences: Activity, smoking, weight and statins can each move the apolipoprotein B/A1 ratio.

- code: lipoprotein_a_molar
  name: Lipoprotein(a), molar
  sentence_name: lipoprotein(a)
  specimen: serum_or_plasma
  loinc: 43583-4
  aliases: ["Lipoprotein(a), molar", Lipoprotein (a), Lp(a), Lpa, Lipoprotein a (Lp(a)), Lipo (a)]
  canonical_unit: nmol/L
  direction: lower_better
  benign_flags: [low]
  default_range: {high: 74.9}
  plausible_range: {low: 0, high: 1500}
  source:
    title: Lipoprotein (a) Blood Test
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/lipoprotein-a-blood-test/
  explanation:
    measures: Lipoprotein(a) in nmol/L counts the particles of an LDL-like cholesterol carrier whose level is set mostly by your genes.
    high: A high lipoprotein(a) particle count runs in families and is linked with heart and artery disease, so doctors weigh it with your other heart results.
    low: A low lipoprotein(a) particle count is favourable and tends to stay that way for life.
    influences: Diet and exercise barely change lipoprotein(a), and a result in nmol/L cannot be converted reliably to mg/dL.

- code: lipoprotein_a_mass
  name: Lipoprotein(a), mass
  sentence_name: lipoprotein(a)
  specimen: serum_or_plasma
  loinc: 10835-7
  aliases: ["Lipoprotein(a), mass", Lipoprotein (a), Lp(a), Lpa, Lipoprotein a (Lp(a)), Lipo (a), Lp(a) Mass]
  canonical_unit: mg/dL
  other_units: [{unit: mg/L, factor: 0.1}, {unit: g/L, factor: 100}]
  direction: lower_better
  benign_flags: [low]
  default_range: {high: 29.9}
  plausible_range: {low: 0, high: 600}
  source:
    title: Lipoprotein (a) Blood Test
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/lipoprotein-a-blood-test/
  explanation:
    measures: Lipoprotein(a) by mass is the weight in your blood of a sticky, largely inherited form of cholesterol particle.
    high: A high lipoprotein(a) mass is usually inherited rather than due to lifestyle, and is linked with narrowing of the arteries and the aortic valve.
    low: A low lipoprotein(a) mass is the most common result and is not a concern.
    influences: Menopause and kidney conditions can raise lipoprotein(a) mass a little, and it cannot be compared directly with a result in nmol/L.
