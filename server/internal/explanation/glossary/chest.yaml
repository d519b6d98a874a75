# The lungs, heart and large blood vessels.
findings:
  - names: [consolidation]
    definition: A patch of lung whose air spaces have filled with fluid or cells, as can happen during a chest infection.
    source: radiology_chest_xray
  - names: [opacity, opacities, opacification]
    definition: An area that looks whiter than expected on an X-ray or CT scan. It describes the picture and has many possible explanations.
    source: radiology_chest_xray
  - names: [ground-glass opacity, ground-glass, ground-glass opacities]
    definition: A hazy patch of lung on a CT scan, through which the blood vessels can still be seen.
    source: radiology_ct
  - names: [infiltrate]
    definition: A hazy area where something denser than air, such as fluid or cells, has gathered in the lung.
    source: radiology_chest_xray
  - names: [active lung lesion, active lung disease, active pulmonary disease]
    definition: A sign of something going on in the lungs now, such as an infection, as opposed to an old scar.
    source: radiology_chest_xray
  - names: [atelectasis, atelectatic]
    definition: A part of the lung that is not fully inflated. Small areas are common, even from a shallow breath.
    source: radiology_chest_xray
  - names: [pleural effusion]
    definition: Extra fluid in the thin space between a lung and the chest wall.
    source: radiology_chest_xray
  - names: [pleural thickening]
    definition: A thicker patch in the lining around the lung, often left by past inflammation.
    source: radiology_chest_xray
  - names: [pneumothorax]
    definition: Air between a lung and the chest wall, which can keep the lung from expanding fully.
    source: radiology_chest_xray
  - names: [emphysema, emphysematous]
    definition: Lung tissue in which the tiny air sacs have lost their walls and merged into larger spaces.
    source: radiology_chest_xray
  - names: [bronchiectasis]
    definition: Airways in the lung that have become lastingly wider than usual, so that mucus can collect in them.
    source: radiology_ct
  - names: [hyperinflation, hyperinflated]
    definition: Lungs that look larger than usual, from a very deep breath or from air that is slow to leave.
    source: radiology_chest_xray
  - names: [pulmonary congestion, vascular congestion]
    definition: Blood vessels in the lungs that look fuller than usual.
    source: radiology_chest_xray
  - names: [cardiomegaly, enlarged heart]
    definition: A heart that looks larger than usual on the image. Posture and a shallow breath can add to that look.
    source: radiology_chest_xray
  - names: [pericardial effusion]
    definition: Extra fluid in the sac that surrounds the heart.
    source: radiology_ct
  - names: [unfolded aorta, aortic unfolding, unfolding of the aorta, tortuous aorta]
    definition: The body's main artery takes a wider curve than it once did, a common change with age.
    source: radiology_chest_xray
  - names: [aneurysm, aneurysmal]
    definition: A bulge in a blood vessel where its wall has stretched.
    source: radiology_abdominal_ultrasound
  - names: [atherosclerosis, atherosclerotic, atheroma, atheromatous]
    definition: A gradual build-up of fat, cholesterol and calcium in the walls of arteries.
    source: radiology_calcium_score
  - names: [plaque]
    definition: A raised patch on a surface. In an artery, it is a deposit of fat and sometimes calcium in the wall.
    source: radiology_calcium_score
  - names: [regurgitation]
    definition: Backward flow, usually of blood through a heart valve. A trace of it is seen in many healthy hearts.
    source: radiology_ultrasound
  - names: [hiatus hernia, hiatal hernia]
    definition: The top of the stomach has slid up through the opening in the breathing muscle below the lungs.
    source: radiology_chest_xray
concepts:
  - names: [cardiothoracic ratio]
    definition: The width of the heart compared with the width of the chest on an X-ray. Up to about half is usual.
    source: radiology_chest_xray
  - names: [costophrenic angle, costophrenic recess]
    definition: The pointed lower corner of each lung, where fluid would show first.
    source: radiology_chest_xray
  - names: [hilum, hila, hilar]
    definition: The place where blood vessels and airways or ducts enter an organ, most often a lung.
    source: radiology_chest_xray
  - names: [mediastinum, mediastinal]
    definition: The middle of the chest between the lungs, which holds the heart, windpipe and large vessels.
    source: radiology_chest_xray
  - names: [diaphragm, hemidiaphragm]
    definition: The dome-shaped breathing muscle between the chest and the abdomen.
    source: radiology_chest_xray
  - names: [trachea]
    definition: The windpipe, which carries air from the throat to the lungs.
    source: radiology_chest_xray
  - names: [apex, apices, apical]
    definition: The tip of an organ, such as the very top of a lung.
    source: radiology_chest_xray
  - names: [bronchovascular markings, lung markings]
    definition: The branching lines that airways and blood vessels make on a chest X-ray.
    source: radiology_chest_xray
  - names: [calcium score, Agatston score, coronary calcium score, coronary artery calcium score]
    definition: A number from a CT scan for the amount of calcium in the heart's arteries. Zero means that none was seen.
    source: radiology_calcium_score
  - names: [coronary artery, coronary arteries]
    definition: One of the blood vessels that supply the heart muscle itself.
    source: radiology_calcium_score
  - names: [ejection fraction, LVEF]
    definition: The share of the blood in the heart's main chamber that is pumped out with each beat. It is never all of it.
    source: radiology_ultrasound
  - names: [intima-media thickness, CIMT]
    definition: The thickness of the inner layers of an artery wall, usually measured in the neck.
    source: radiology_ultrasound
