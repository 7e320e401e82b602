export const FACT_TOPICS = ['shape', 'color', 'interval', 'duration', 'blood'] as const;

export type FactTopic = (typeof FACT_TOPICS)[number];

export interface FactSource {
  title: string;
  publisher: string;
  url: string;
}

const NIDDK_URL = 'https://www.niddk.nih.gov/health-information/digestive-diseases';

const STOOL_COLOR: FactSource = {
  title: 'Stool color: When to worry',
  publisher: 'Mayo Clinic',
  url: 'https://www.mayoclinic.org/diseases-conditions/diarrhea/expert-answers/stool-color/faq-20058080',
};
const HEMORRHOIDS: FactSource = {
  title: 'Symptoms & Causes of Hemorrhoids',
  publisher: 'NIDDK',
  url: `${NIDDK_URL}/hemorrhoids/symptoms-causes`,
};

/** The sources of each article. Titles and bodies are in the locale files, under `facts.articles`. */
export const SOURCES_BY_TOPIC: Record<FactTopic, readonly FactSource[]> = {
  shape: [
    {
      title: 'Poop Shape, Color and Smell',
      publisher: 'Cleveland Clinic',
      url: 'https://health.clevelandclinic.org/healthy-poop-shape-type-color',
    },
    {
      title: 'Bristol Stool Chart',
      publisher: 'Continence Health Australia',
      url: 'https://www.continence.org.au/bristol-stool-chart',
    },
    {
      title: 'Stool Form Scale as a Useful Guide to Intestinal Transit Time',
      publisher: 'Lewis & Heaton, Scand J Gastroenterol, 1997',
      url: 'https://doi.org/10.3109/00365529709011203',
    },
    {
      title: 'Validity and reliability of the Bristol Stool Form Scale…',
      publisher: 'Blake, Aliment Pharmacol Ther, 2016',
      url: 'https://www.ncbi.nlm.nih.gov/pubmed/27492648',
    },
  ],
  color: [
    STOOL_COLOR,
    {
      title: 'White stool: Should I be concerned?',
      publisher: 'Mayo Clinic',
      url: 'https://www.mayoclinic.org/white-stool/expert-answers/faq-20058216',
    },
    { title: 'Poo-Torial', publisher: 'Guts UK', url: 'https://gutscharity.org.uk/poo-torial/' },
    {
      title: 'Jaundice',
      publisher: 'nidirect',
      url: 'https://nidirect.gov.uk/conditions/jaundice',
    },
  ],
  interval: [
    {
      title: 'Assessment of normal bowel habits… the Popcol study',
      publisher: 'Walter, Scand J Gastroenterol, 2010',
      url: 'https://pubmed.ncbi.nlm.nih.gov/20205503/',
    },
    {
      title: 'Characterizing Normal Bowel Frequency and Consistency…',
      publisher: 'Mitsuhashi, Am J Gastroenterol, 2018',
      url: 'https://www.nature.com/articles/ajg2017213',
    },
    {
      title: 'Symptoms & Causes of Constipation',
      publisher: 'NIDDK',
      url: `${NIDDK_URL}/constipation/symptoms-causes`,
    },
    {
      title: 'Diarrhea: When to see a doctor',
      publisher: 'Mayo Clinic',
      url: 'https://www.mayoclinic.org/symptoms/diarrhea/basics/when-to-see-doctor/sym-20050926',
    },
  ],
  duration: [
    {
      title: 'Smartphone use on the toilet and the risk of hemorrhoids',
      publisher: 'Ramprasad, PLOS One, 2025',
      url: 'https://research.bidmc.org/ibdcenter/publications/smartphone-use-toilet-and-risk-hemorrhoids',
    },
    HEMORRHOIDS,
    {
      title: 'Piles (haemorrhoids)',
      publisher: 'Guy’s and St Thomas’ NHS',
      url: 'https://www.guysandstthomas.nhs.uk/health-information/piles-haemorrhoids',
    },
  ],
  blood: [
    {
      title: 'Rectal bleeding',
      publisher: 'Mayo Clinic',
      url: 'https://www.mayoclinic.org/symptoms/rectal-bleeding/basics/definition/sym-20050740',
    },
    {
      title: 'Bleeding from the bottom',
      publisher: 'NHS',
      url: 'https://developer.api.nhs.uk/widgets/condition/?condition=/conditions/bleeding-from-the-bottom-rectal-bleeding/',
    },
    {
      title: 'Main symptoms of bowel cancer',
      publisher: 'NHS',
      url: 'https://nhs.uk/be-clear-on-cancer/symptoms/bowel-cancer',
    },
    {
      title: 'Symptoms & Causes of GI Bleeding',
      publisher: 'NIDDK',
      url: `${NIDDK_URL}/gastrointestinal-bleeding/symptoms-causes`,
    },
    {
      title: 'Diagnosis of Constipation',
      publisher: 'NIDDK',
      url: `${NIDDK_URL}/constipation/diagnosis`,
    },
    STOOL_COLOR,
  ],
};
