# Citable sources by topic. The first of a topic is its primary source.
sleep:
  - title: How Much Sleep Is Enough?
    publisher: NHLBI (NIH)
    url: https://www.nhlbi.nih.gov/health/sleep/how-much-sleep
  - title: Healthy Sleep Habits
    publisher: NHLBI (NIH)
    url: https://www.nhlbi.nih.gov/health/sleep-deprivation/healthy-sleep-habits
  - title: "HealthHub: Sleep duration and sleep habits"
    publisher: HealthHub
    url: https://www.healthhub.sg/live-healthy/sleep
sleep_timing:
  - title: Deviations from normal bedtimes are associated with short-term increases in resting heart rate
    publisher: npj Digital Medicine (Faust 2020)
    url: https://doi.org/10.1038/s41746-020-0250-6
resting_heart_rate:
  - title: Inter- and intraindividual variability in daily resting heart rate and its associations with age, sex, sleep, BMI, and time of year
    publisher: PLOS ONE (Quer 2020)
    url: https://doi.org/10.1371/journal.pone.0227709
  - title: "Resting heart rate and all-cause and cardiovascular mortality in the general population: a meta-analysis"
    publisher: CMAJ (Zhang 2016)
    url: https://doi.org/10.1503/cmaj.150535
  - title: Vital Signs
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/vitalsigns.html
hrv:
  - title: An Overview of Heart Rate Variability Metrics and Norms
    publisher: Frontiers in Public Health (Shaffer 2017)
    url: https://doi.org/10.3389/fpubh.2017.00258
  - title: "Frontiers in Neurology (Zhang 2025): Sleep deprivation and HRV, a meta-analysis"
    publisher: Frontiers in Neurology (Zhang 2025)
    url: https://doi.org/10.3389/fneur.2025.1556784
steps:
  - title: "Daily steps and all-cause mortality: a meta-analysis of 15 international cohorts"
    publisher: The Lancet Public Health (Paluch 2022)
    url: https://pmc.ncbi.nlm.nih.gov/articles/PMC9289978/
activity:
  - title: "HealthHub: 150 minutes of physical activity a week"
    publisher: HealthHub
    url: https://www.healthhub.sg/live-healthy/150minutes
  - title: Physical Activity Guidelines
    publisher: US HHS ODPHP
    url: https://odphp.health.gov/our-work/nutrition-physical-activity/physical-activity-guidelines
  - title: "US CDC: Adult physical activity"
    publisher: US CDC
    url: https://www.cdc.gov/physical-activity-basics/guidelines/adults.html
family_history:
  - title: Family History
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/familyhistory.html
understanding_lab_results:
  - title: How to Understand Your Lab Results
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/how-to-understand-your-lab-results/
fasting:
  - title: Fasting for a Blood Test
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/fasting-for-a-blood-test/
radiology_report:
  - title: About Your Radiology Report
    publisher: RadiologyInfo.org (ACR/RSNA)
    url: https://www.radiologyinfo.org/en/info/all-about-your-radiology-report
radiology_chest_xray:
  - title: Chest X-ray
    publisher: RadiologyInfo.org (ACR/RSNA)
    url: https://www.radiologyinfo.org/en/info/chestrad
radiology_abdominal_ultrasound:
  - title: Abdominal Ultrasound
    publisher: RadiologyInfo.org (ACR/RSNA)
    url: https://www.radiologyinfo.org/en/info/abdominus
radiology_calcium_score:
  - title: Cardiac CT for Calcium Scoring
    publisher: RadiologyInfo.org (ACR/RSNA)
    url: https://www.radiologyinfo.org/en/info/ct_calscoring
radiology_xray:
  - title: X-Rays
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/xrays.html
radiology_ct:
  - title: CT Scans
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/ctscans.html
radiology_ultrasound:
  - title: Ultrasound
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/sonogram/
radiology_mammography:
  - title: Mammography
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/mammography.html
radiology_bi_rads:
  - title: Understanding your mammogram report
    publisher: American Cancer Society
    url: https://www.cancer.org/cancer/types/breast-cancer/screening-tests-and-early-detection/mammograms/understanding-your-mammogram-report.html
radiology_bone_density:
  - title: Bone Density Scan
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/bone-density-scan/
radiology_fatty_liver:
  - title: "NIDDK (NIH): Fatty liver disease (NAFLD and NASH)"
    publisher: NIDDK (NIH)
    url: https://www.niddk.nih.gov/health-information/liver-disease/nafld-nash
radiology_gallstones:
  - title: Gallstones
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/gallstones.html
radiology_kidney_cyst:
  - title: "NIDDK (NIH): Simple kidney cysts"
    publisher: NIDDK (NIH)
    url: https://www.niddk.nih.gov/health-information/kidney-disease/simple-kidney-cysts
radiology_nodule:
  - title: "National Cancer Institute: Definition of nodule"
    publisher: National Cancer Institute
    url: https://www.cancer.gov/publications/dictionaries/cancer-terms/def/nodule
radiology_cyst:
  - title: "National Cancer Institute: Definition of cyst"
    publisher: National Cancer Institute
    url: https://www.cancer.gov/publications/dictionaries/cancer-terms/def/cyst
radiology_benign:
  - title: "National Cancer Institute: Definition of benign"
    publisher: National Cancer Institute
    url: https://www.cancer.gov/publications/dictionaries/cancer-terms/def/benign
diabetes_screening_singapore:
  - title: "Healthier SG care protocols: Screening for diabetes mellitus"
    publisher: Healthier SG care protocols
    url: https://www.primarycarepages.sg/healthier-sg/care-protocols/chronic-care-protocols/pre-diabetes-mellitus/screening-for-diabetes-mellitus
lipids_singapore:
  - title: "Lipid management: focus on cardiovascular risk"
    publisher: Agency for Care Effectiveness
    url: https://www.go.gov.sg/acg-lipid-management
  - title: Cholesterol Management
    publisher: Singapore General Hospital
    url: https://www.sgh.com.sg/patient-care/conditions-treatments/cholesterol-management/other-information
bmi_singapore:
  - title: "Healthier SG care protocols: Body mass index control"
    publisher: Healthier SG care protocols
    url: https://primarycarepages.sg/healthier-sg/care-protocols/preventive-health-care-protocols/body-mass-index-control
lipoprotein_a:
  - title: "Lipoprotein(a) in atherosclerotic cardiovascular disease and aortic stenosis: a European Atherosclerosis Society consensus statement"
    publisher: European Heart Journal (Kronenberg 2022)
    url: https://doi.org/10.1093/eurheartj/ehac361
hs_crp:
  - title: Markers of Inflammation and Cardiovascular Disease
    publisher: Circulation (Pearson 2003)
    url: https://doi.org/10.1161/01.CIR.0000052939.59093.45
haemoglobin:
  - title: Guideline on haemoglobin cutoffs to define anaemia in individuals and populations
    publisher: World Health Organization
    url: https://www.who.int/publications/i/item/9789240088542
