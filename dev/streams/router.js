import express from 'express';

export const streamsRouter = express.Router();
