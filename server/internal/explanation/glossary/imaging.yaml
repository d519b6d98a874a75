# Kinds of scan.
concepts:
  - names: [X-ray, xray, radiograph]
    definition: A quick picture made with a small dose of radiation. Bone shows as white and air as black.
    source: radiology_xray
  - names: [ultrasound, sonography, sonographic, sonogram, ultrasonography]
    definition: A scan that builds pictures from the echoes of sound waves, without radiation.
    source: radiology_ultrasound
  - names: [Doppler]
    definition: An ultrasound setting that shows the speed and direction of blood flow.
    source: radiology_ultrasound
  - names: [CT scan, CT, computed tomography]
    definition: A scan that combines many X-ray views into detailed slices through the body.
    source: radiology_ct
  - names: [MRI, magnetic resonance imaging]
    definition: A scan that uses a strong magnet and radio waves to show soft tissue in detail, without radiation.
    source: radiology_report
  - names: [contrast dye, contrast medium, intravenous contrast, IV contrast]
    definition: A liquid, injected or swallowed, that makes blood vessels and organs stand out on a scan.
    source: radiology_ct
  - names: [mammogram, mammography, mammographic]
    definition: A low-dose X-ray of the breast, used to look for changes too small to feel.
    source: radiology_mammography
  - names: [tomosynthesis]
    definition: A mammogram taken from several angles, so that the breast can be viewed in thin layers.
    source: radiology_mammography
  - names: [DEXA, DXA]
    definition: A low-dose X-ray scan that measures how much mineral the bones hold, usually at the hip and spine.
    source: radiology_bone_density
  - names: [elastography, FibroScan]
    definition: A scan that measures how stiff a tissue is. In the liver it helps to estimate scarring.
    source: radiology_fatty_liver
  - names: [echocardiogram, echocardiography]
    definition: An ultrasound of the heart that shows its chambers and valves as they move.
    source: radiology_ultrasound
