# Words that appear in reports on any part of the body.
findings:
  - names: [lesion]
    definition: Any area that looks different from the tissue around it. The word alone does not say what the area is, or whether it matters.
    source: radiology_report
  - names: [focal lesion, focal abnormality, focal abnormalities, space-occupying lesion, focal liver lesion, focal hepatic lesion, focal lung lesion]
    definition: A distinct spot in an organ, as opposed to a change spread all through it. Reports often use the phrase to record that there is none.
    source: radiology_report
  - names: [nodule, nodular]
    definition: A small, rounded lump of tissue. Nodules are common, and doctors go by their size, their look and any change over time.
    source: radiology_nodule
  - names: [mass, mass lesion]
    definition: A lump that takes up space, usually larger than a nodule. The word describes what is seen and does not say what it is made of.
    source: radiology_report
  - names: [cyst, cystic]
    definition: A closed pocket, usually filled with fluid. Cysts can form in almost any organ and are often found by chance.
    source: radiology_cyst
  - names: [simple cyst]
    definition: A thin-walled pocket that holds only clear fluid, with no solid parts. It is among the most common findings on a scan.
    source: radiology_cyst
  - names: [complex cyst, complicated cyst]
    definition: A cyst that holds more than clear fluid, such as inner walls, particles or a solid part. Doctors sometimes take a second look at these.
    source: radiology_cyst
  - names: [septation, septated, septa]
    definition: A thin wall that divides the inside of a cyst into compartments.
    source: radiology_cyst
  - names: [polyp, polypoid]
    definition: A small growth that sticks out from the inner lining of a hollow organ, such as the bowel or womb.
    source: radiology_report
  - names: [benign]
    definition: Not cancer. A benign growth does not spread to other parts of the body.
    source: radiology_benign
  - names: [malignancy, malignant, malignancies]
    definition: The medical word for cancer. Reports often use it to say that no sign was seen, so read the whole sentence.
    source: radiology_report
  - names: [suspicious]
    definition: Has features that the reporting doctor wants checked further. It is a reason for another test and is not a diagnosis.
    source: radiology_report
  - names: [indeterminate, equivocal]
    definition: The images alone cannot settle what this is. Another kind of scan, or a repeat later on, often helps.
    source: radiology_report
  - names: [incidental finding, incidental, incidentally]
    definition: Something noticed by chance, unrelated to the reason for the test.
    source: radiology_report
  - names: [calcification, calcified, calcific]
    definition: A deposit of calcium in tissue, which shows up bright on images. It often comes with age or with past healing.
    source: radiology_xray
  - names: [granuloma, granulomata, granulomatous]
    definition: A tiny knot of immune cells, often the trace of an infection that the body dealt with long ago.
    source: radiology_chest_xray
  - names: [haemangioma, hemangioma]
    definition: A cluster of extra blood vessels that is not cancer. They are often found by chance in the liver or spine.
    source: radiology_benign
  - names: [lipoma]
    definition: A soft, slow-growing lump of fat cells that is not cancer.
    source: radiology_benign
  - names: [lymphadenopathy, adenopathy, enlarged lymph node]
    definition: Lymph glands that are larger than usual. They commonly swell while the body responds to an infection, though there are other reasons.
    source: radiology_ct
  - names: [oedema, edema]
    definition: Swelling from extra fluid that has collected in tissue.
    source: radiology_report
  - names: [effusion]
    definition: More fluid than usual in a space of the body, such as inside a joint.
    source: radiology_report
  - names: [inflammation, inflammatory]
    definition: The body's response to irritation, injury or infection, which often brings swelling.
    source: radiology_report
  - names: [fibrosis, fibrotic, scarring]
    definition: Scar tissue left where an organ has healed from injury or inflammation.
    source: radiology_report
  - names: [atrophy, atrophic]
    definition: Tissue that has become smaller or thinner, for example with age or less use.
    source: radiology_report
  - names: [hypertrophy, hypertrophic]
    definition: Tissue that has grown thicker or larger, often because it carries extra load.
    source: radiology_report
  - names: [dilatation, dilation, dilated]
    definition: A tube or chamber, such as a duct or blood vessel, that is wider than usual.
    source: radiology_report
  - names: [stenosis, stenoses, stenotic]
    definition: Narrowing of a passage, such as a blood vessel, a heart valve or the canal of the spine.
    source: radiology_report
  - names: [obstruction, obstructing]
    definition: A blockage that slows or stops the flow through a tube in the body.
    source: radiology_report
  - names: [wall thickening, thickened wall, mural thickening]
    definition: The wall of a hollow organ measures thicker than usual. An organ that is empty during the scan can look this way too.
    source: radiology_ct
  - names: [enhancement, enhancing]
    definition: An area turns brighter after contrast dye is given, which shows that it has a blood supply.
    source: radiology_ct
  - names: [hypodense, hypodensity, hypodensities, low attenuation]
    definition: Darker than nearby tissue on a CT scan, as fluid and fat are.
    source: radiology_ct
  - names: [hyperdense, hyperdensity, hyperdensities, high attenuation]
    definition: Brighter than nearby tissue on a CT scan, as calcium is.
    source: radiology_ct
  - names: [hyperintense, hyperintensity, hyperintensities]
    definition: Brighter than nearby tissue on an MRI scan. What that means depends on the scan's settings.
    source: radiology_report
  - names: [hypoechoic]
    definition: Darker than nearby tissue on ultrasound, because it sends back fewer echoes.
    source: radiology_ultrasound
  - names: [hyperechoic, echogenic]
    definition: Brighter than nearby tissue on ultrasound, as fat and stones are.
    source: radiology_ultrasound
  - names: [anechoic]
    definition: Completely black on ultrasound, which is how clear fluid looks.
    source: radiology_ultrasound
  - names: [isoechoic]
    definition: About as bright as the tissue around it on ultrasound.
    source: radiology_ultrasound
  - names: [acoustic shadowing, posterior shadowing, acoustic shadow]
    definition: A dark streak on ultrasound behind something that sound cannot pass through, such as a stone.
    source: radiology_ultrasound
  - names: [heterogeneous, heterogenous, inhomogeneous]
    definition: Uneven in appearance, with a mix of lighter and darker areas.
    source: radiology_report
  - names: [circumscribed, well-defined]
    definition: Has a clear, sharp edge that is easy to tell from the tissue around it.
    source: radiology_report
  - names: [ill-defined]
    definition: Has a blurred edge that fades into the tissue around it.
    source: radiology_report
  - names: [vascularity]
    definition: How much blood flows through an area, as seen on the scan.
    source: radiology_ultrasound
  - names: [acute]
    definition: New or recent. The word is about timing and does not mean severe.
    source: radiology_report
  - names: [chronic]
    definition: Present for a long time, or slow to develop.
    source: radiology_report
  - names: [artefact, artifact]
    definition: A mark on the image that comes from the scan itself, such as from movement or metal, and is not in the body.
    source: radiology_report
concepts:
  - names: [unremarkable]
    definition: Looks as expected. In a medical report this means that there was nothing to point out.
    source: radiology_report
  - names: [within normal limits]
    definition: Falls inside the range of appearances seen in healthy people.
    source: radiology_report
  - names: [clinical correlation, correlate clinically, clinically correlated]
    definition: A request that your own doctor weigh the finding alongside your symptoms, history and other tests.
    source: radiology_report
  - names: [interval change]
    definition: Any difference between this scan and an earlier one.
    source: radiology_report
  - names: [non-specific, nonspecific]
    definition: Seen in many situations, including in healthy people, so it does not point to one explanation.
    source: radiology_report
  - names: [bilateral, bilaterally]
    definition: On both the left and right sides of the body.
    source: radiology_report
  - names: [unilateral]
    definition: On one side of the body only.
    source: radiology_report
  - names: [diffuse, diffusely]
    definition: Spread through an organ and not limited to one spot.
    source: radiology_report
  - names: [homogeneous, homogenous]
    definition: Even in appearance all the way through.
    source: radiology_report
  - names: [parenchyma, parenchymal]
    definition: The working tissue of an organ, as distinct from its covering, tubes and blood vessels.
    source: radiology_report
  - names: [echogenicity]
    definition: How bright a tissue looks on ultrasound.
    source: radiology_ultrasound
  - names: [echotexture, echopattern, echo pattern]
    definition: The grain of a tissue on ultrasound, described as smooth or coarse.
    source: radiology_ultrasound
  - names: [lymph node]
    definition: A bean-sized gland that filters fluid from the tissues as part of the immune system.
    source: radiology_report
  - names: [anterior]
    definition: Towards the front of the body.
    source: radiology_report
  - names: [posterior]
    definition: Towards the back of the body.
    source: radiology_report
  - names: [proximal]
    definition: Nearer to the centre of the body, or to where a tube or vessel begins.
    source: radiology_report
  - names: [distal]
    definition: Further from the centre of the body, or from where a tube or vessel begins.
    source: radiology_report
