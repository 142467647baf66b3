export { CsvImportScreen as default } from '@/features/csv/CsvImportScreen'
