import { defineScreenshot } from './defineScreenshot';

defineScreenshot('home');
